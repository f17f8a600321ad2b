import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { font, palette, space } from "../../../constants/tokens";
import { explain } from "../../hooks/useTask";
import type { RemoteList } from "../../store/remote";
import { Awaiting, Blank, type BlankProps } from "../Blank";
import { Button } from "../Button";
import { Notice } from "../Notice";
import { bordered } from "./ConsolePage";
import { HeadRow, ItemRow, type TableShape } from "./TableRows";

interface DataTableProps<Item> extends TableShape<Item> {
  /** Names the table, as in "Users". */
  label: string;
  /** What `useRemoteList` gives, or `{ items }` for rows that are already here. */
  list: Pick<RemoteList<Item>, "items"> & Partial<RemoteList<Item>>;
  /** Left out for a list that is never empty. */
  blank?: BlankProps;
  /** It should divide the server's page of 50. */
  pageRows?: number;
  /** The page, from 0, and how to turn it, where it must outlive the table. */
  paging?: [page: number, turnTo: (page: number) => void];
}

/** Any number of rows, a page at a time. Give it the filters as its key, to start again at the first. */
export function DataTable<Item extends { id: string }>({
  label,
  list: { items, error, loading, loadMore, reload = () => undefined },
  blank,
  pageRows = 25,
  paging,
  ...shape
}: DataTableProps<Item>): ReactNode {
  const ownPaging = useState(0);
  const [wanted, turnTo] = paging ?? ownPaging;
  const known = items?.length ?? 0;
  // The last page that has come stays on show until the wanted one does.
  const page = Math.min(wanted, Math.max(0, Math.ceil(known / pageRows) - 1));
  const first = page * pageRows;
  const rows = items?.slice(first, first + pageRows) ?? [];
  const last = first + rows.length;
  const hasNext = last < known || !!loadMore;
  useEffect(() => {
    if (page < wanted && !loading && !error) loadMore?.();
  }, [page, wanted, loading, error, loadMore]);

  if (rows.length === 0)
    return (
      <View style={bordered}>
        {items && !error ? (
          blank && <Blank {...blank} />
        ) : (
          <Awaiting error={error} retry={reload} />
        )}
      </View>
    );
  const count = (value: number): string => value.toLocaleString("en");
  return (
    <>
      {error && (
        <Notice
          tone="warning"
          message={explain(error)}
          action={{ label: "Try again", onPress: reload }}
        />
      )}
      <View style={styles.card}>
        <View role="table" aria-label={label} aria-busy={loading}>
          <HeadRow {...shape} />
          {rows.map((item) => (
            <ItemRow key={item.id} item={item} {...shape} />
          ))}
        </View>
        {(page > 0 || hasNext) && (
          <View style={styles.foot}>
            <Text aria-live="polite" style={styles.range}>
              {count(first + 1)}–{count(last)}
              {!loadMore && ` of ${count(known)}`}
            </Text>
            <Button
              look="plain"
              label="Previous"
              disabled={page === 0}
              onPress={() => turnTo(page - 1)}
            />
            <Button
              look="plain"
              label="Next"
              disabled={!hasNext}
              onPress={() => turnTo(page + 1)}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { ...bordered, overflow: "hidden" },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderColor: palette.rule,
  },
  range: { ...font.line, flex: 1 },
});
