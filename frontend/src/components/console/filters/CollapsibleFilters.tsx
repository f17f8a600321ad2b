import { type ReactNode, useState } from "react";
import { Button } from "../../Button";
import { useRoom } from "../room";
import { FilterRow } from "./FilterBoxes";

interface CollapsibleFiltersProps {
  /** How many of the filters in `children` have a value. */
  activeCount: number;
  children: ReactNode;
}

/** A row of filters that a narrow window hides behind a button, so that the results stay in view. */
export function CollapsibleFilters({ activeCount, children }: CollapsibleFiltersProps): ReactNode {
  const isWide = useRoom().columns;
  const [isExpanded, setIsExpanded] = useState(false);
  const collapsedLabel = activeCount > 0 ? `Filters (${activeCount})` : "Filters";
  return (
    <>
      {!isWide && (
        <Button
          look="outline"
          icon="options-outline"
          label={isExpanded ? "Hide filters" : collapsedLabel}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isWide || isExpanded) && <FilterRow>{children}</FilterRow>}
    </>
  );
}
