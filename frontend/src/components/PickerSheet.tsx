import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { type ComponentProps, type ReactNode, useRef, useState } from "react";
import type { TextInput } from "react-native";
import { CardList, ListTools } from "./CardList";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";

interface PickerSheetProps<Item> extends Pick<ComponentProps<typeof Sheet>, "title" | "onClose"> {
  searchLabel: string;
  /** Opens with the keyboard up, for a list too long to scroll. */
  typeFirst?: boolean;
  find(query: string): Item[];
  row(item: Item): ReactNode;
  blank(query: string): ReactNode;
}

/** A sheet in which to search a list and pick from it. */
export function PickerSheet<Item extends { id: string }>({
  searchLabel,
  typeFirst,
  find,
  row,
  blank,
  ...sheet
}: PickerSheetProps<Item>): ReactNode {
  const [query, setQuery] = useState("");
  const search = useRef<TextInput>(null);
  const scrollable = useBottomSheetScrollableCreator();
  return (
    // Focused only once it is up: a browser would scroll the page to a field that is still below it.
    <Sheet {...sheet} onOpened={() => typeFirst && search.current?.focus()}>
      <ListTools>
        <SearchBox label={searchLabel} value={query} onChangeText={setQuery} ref={search} />
      </ListTools>
      <CardList
        items={find(query)}
        row={row}
        blank={blank(query.trim())}
        renderScrollComponent={scrollable}
      />
    </Sheet>
  );
}
