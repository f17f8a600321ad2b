import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import {
  type ComponentProps,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from "react";
import { Keyboard, type TextInput } from "react-native";
import { CardList, ListTools } from "./CardList";
import { useScannableField } from "./scan/useScannableField";
import { betweenScans } from "./scan/WedgeInput";
import { SearchBox } from "./SearchBox";
import { Sheet } from "./Sheet";

interface PickerSheetProps<Item> extends Pick<ComponentProps<typeof Sheet>, "title" | "onClose"> {
  searchLabel: string;
  /** Opens with the keyboard up, for a list too long to scroll. */
  typeFirst?: boolean;
  find(query: string): Item[];
  row(item: Item): ReactNode;
  blank(query: string): ReactNode;
  /** Over the search box. */
  header?: ReactNode;
  /** Under the rows, if there are any. */
  footer?(query: string, count: number): ReactNode;
  /** Takes what a hand scanner types into the search box. */
  onScan?(raw: string): unknown;
}

/** A sheet in which to search a list and pick from it. */
export function PickerSheet<Item extends { id: string }>({
  searchLabel,
  typeFirst,
  find,
  row,
  blank,
  header,
  footer,
  onScan,
  ...sheet
}: PickerSheetProps<Item>): ReactNode {
  const [value, onChangeText] = useState("");
  const typing = useScannableField({ value, onChangeText, onScan, onEnter: Keyboard.dismiss });
  const search = useRef<TextInput>(null);
  const scrollable = useBottomSheetScrollableCreator();
  // The rows follow the keys, and never hold one up.
  const query = useDeferredValue(value.trim());
  const list = useMemo(() => {
    const items = find(query);
    return (
      <CardList
        items={items}
        row={row}
        blank={blank(query)}
        footer={items.length > 0 && footer?.(query, items.length)}
        renderScrollComponent={scrollable}
      />
    );
  }, [query, find, row, blank, footer, scrollable]);

  return (
    // Focused only once it is up: a browser would scroll the page to a field that is still below it.
    <Sheet {...sheet} onOpened={() => typeFirst && betweenScans(() => search.current?.focus())}>
      <ListTools>
        {header}
        <SearchBox {...typing} label={searchLabel} ref={search} />
      </ListTools>
      {list}
    </Sheet>
  );
}
