import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useCallback, useRef } from "react";
import { Freeze } from "react-freeze";
import { StyleSheet, View } from "react-native";
import { space } from "../../constants/tokens";
import { useIsListHidden } from "../hooks/useIsListHidden";
import { useTask } from "../hooks/useTask";
import { Card } from "./Card";

interface CardListProps<Item> extends Pick<
  FlashListProps<Item>,
  "drawDistance" | "onEndReached" | "onScroll" | "renderScrollComponent"
> {
  items: readonly Item[];
  row(item: Item): ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  footer?: ReactNode;
  /** What stands in place of no rows: loading, failed or empty. */
  blank: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** A list of any length, with each row on a card. */
export function CardList<Item extends { id: string }>({
  items,
  row,
  header,
  footer,
  blank,
  onRefresh,
  ...list
}: CardListProps<Item>): ReactNode {
  const refresh = useTask(async () => onRefresh?.());
  // FlashList skips a row while both its item and `renderItem` keep their identity.
  const renderItem = useCallback(
    ({ item }: { item: Item }) => (
      <Card flush style={styles.card}>
        {row(item)}
      </Card>
    ),
    [row],
  );
  const listRef = useRef<FlashListRef<Item>>(null);
  // Unless it is frozen, a hidden FlashList measures every row as 0 high and renders all `items`.
  const isHidden = useIsListHidden(listRef);
  return (
    <Freeze freeze={isHidden}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={renderItem}
        ListHeaderComponent={<View style={header ? styles.header : styles.top}>{header}</View>}
        ListEmptyComponent={<View>{blank}</View>}
        ListFooterComponent={<View style={styles.header}>{footer}</View>}
        // New rows come in at the top, where they should be seen.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshing={refresh.busy}
        onRefresh={onRefresh && refresh.run}
        {...list}
      />
    </Freeze>
  );
}

/** What stays in view above a list, such as its search box. */
export function ListTools({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.tools}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginBottom: space.sm },
  header: { padding: space.lg, paddingBottom: space.md, gap: space.lg },
  top: { height: space.md },
  tools: { paddingHorizontal: space.lg, paddingTop: space.md, gap: space.xs },
});
