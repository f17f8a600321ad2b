import { type ComponentProps, type ReactNode, useState } from "react";
import { CardList } from "./CardList";

/** A list that each keystroke replaces. It renders offscreen rows only once the user scrolls. */
export function SearchResultList<Item extends { id: string }>(
  props: ComponentProps<typeof CardList<Item>>,
): ReactNode {
  const [scrolledItems, setScrolledItems] = useState<readonly Item[]>();
  return (
    <CardList
      {...props}
      drawDistance={scrolledItems === props.items ? undefined : 0}
      onScroll={() => setScrolledItems(props.items)}
    />
  );
}
