import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import {
  type ComponentProps,
  type ReactNode,
  type Ref,
  useDeferredValue,
  useMemo,
  useRef,
  useState,
} from "react";
import { Keyboard, type TextInput } from "react-native";
import { ListTools } from "./CardList";
import { useScannableField } from "./scan/useScannableField";
import { betweenScans } from "./scan/WedgeInput";
import { SearchBox } from "./SearchBox";
import { SearchResultList } from "./SearchResultList";
import { Sheet } from "./Sheet";

interface SearchProps<Item> {
  searchLabel: string;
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

/** Owns the query, so that a keystroke does not re-render the sheet around it. */
function SearchPanel<Item extends { id: string }>({
  searchLabel,
  find,
  row,
  blank,
  header,
  footer,
  onScan,
  inputRef,
}: SearchProps<Item> & { inputRef: Ref<TextInput> }): ReactNode {
  const [value, onChangeText] = useState("");
  const typing = useScannableField({ value, onChangeText, onScan, onEnter: Keyboard.dismiss });
  const scrollable = useBottomSheetScrollableCreator();
  // The rows follow the keys, and never hold one up.
  const query = useDeferredValue(value.trim());
  const list = useMemo(() => {
    const items = find(query);
    return (
      <SearchResultList
        items={items}
        row={row}
        blank={blank(query)}
        footer={items.length > 0 && footer?.(query, items.length)}
        renderScrollComponent={scrollable}
      />
    );
  }, [query, find, row, blank, footer, scrollable]);

  return (
    <>
      <ListTools>
        {header}
        <SearchBox {...typing} label={searchLabel} ref={inputRef} />
      </ListTools>
      {list}
    </>
  );
}

interface PickerSheetProps<Item>
  extends SearchProps<Item>, Pick<ComponentProps<typeof Sheet>, "title" | "onClose"> {
  /** Opens with the keyboard up, for a list too long to scroll. */
  typeFirst?: boolean;
}

/** A sheet in which to search a list and pick from it. */
export function PickerSheet<Item extends { id: string }>({
  title,
  onClose,
  typeFirst,
  ...searchProps
}: PickerSheetProps<Item>): ReactNode {
  const inputRef = useRef<TextInput>(null);
  return (
    // Focused only once it is up: a browser would scroll the page to a field that is still below it.
    <Sheet
      title={title}
      onClose={onClose}
      onOpened={() => typeFirst && betweenScans(() => inputRef.current?.focus())}
    >
      <SearchPanel {...searchProps} inputRef={inputRef} />
    </Sheet>
  );
}
