import { Link, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Text, View, type ViewStyle } from "react-native";
import { corner, font, palette, space, target } from "../../../constants/tokens";
import { IconButton } from "../Button";
import type { IconName } from "../Icon";
import { useRoom } from "./room";

export interface TableColumn<Item> {
  heading: string;
  /** Its part of the width. 1 if left out. */
  share?: number;
  /** Text, a number, or something such as a pill. */
  cell(item: Item): ReactNode;
}

export interface RowButton<Item> {
  icon: IconName;
  /** Names the row too, as in "Edit Ann Lee". */
  label(item: Item): string;
  onPress(item: Item): unknown;
}

export interface TableShape<Item> {
  /** The first names the row. */
  columns: TableColumn<Item>[];
  /** Where a row leads. */
  hrefOf?(item: Item): string;
  buttons?: RowButton<Item>[];
}

const widthOf = ({ share = 1 }: { share?: number }): ViewStyle => ({ flex: share });

export function HeadRow<Item>({ columns, buttons = [] }: TableShape<Item>): ReactNode {
  if (!useRoom().columns) return null;
  return (
    <View role="row" style={[styles.row, styles.head]}>
      {columns.map((column) => (
        <View key={column.heading} role="columnheader" style={widthOf(column)}>
          <Text style={styles.heading}>{column.heading}</Text>
        </View>
      ))}
      {buttons.length > 0 && <View role="cell" style={{ width: buttons.length * target.thumb }} />}
    </View>
  );
}

function CellContent({ value, names }: { value: ReactNode; names: boolean }): ReactNode {
  if (value && typeof value === "object") return <View style={styles.hug}>{value}</View>;
  return (
    <Text numberOfLines={3} style={[styles.text, names && font.strong]}>
      {value || value === 0 ? value : "–"}
    </Text>
  );
}

/** Cells side by side, or, where there is no room, one under another with their headings. */
export function ItemRow<Item>({
  item,
  columns,
  hrefOf,
  buttons = [],
}: TableShape<Item> & { item: Item }): ReactNode {
  const stacked = !useRoom().columns;
  const [hovered, setHovered] = useState(false);
  const href = hrefOf?.(item);

  const cells = columns.map((column, index) => {
    const value = column.cell(item);
    const names = index === 0;
    if (stacked && !names && !value && value !== 0) return null;
    const stackedStyle = names ? styles.stackedTitleCell : styles.stackedCell;
    const content = <CellContent value={value} names={names} />;
    return (
      <View
        key={column.heading}
        role="cell"
        style={[styles.cell, stacked ? stackedStyle : [styles.columnCell, widthOf(column)]]}
      >
        {stacked && !names && <Text style={styles.caption}>{column.heading}</Text>}
        {names && href ? (
          <Link href={href} asChild>
            <Pressable style={styles.link}>{content}</Pressable>
          </Link>
        ) : (
          content
        )}
      </View>
    );
  });
  const tools = buttons.length > 0 && (
    <View role="cell" style={[styles.buttons, stacked && styles.stackedButtons]}>
      {buttons.map(({ icon, label, onPress }) => (
        // react-native-web does not forward `title`, which gives the icon its tooltip.
        <div key={icon} title={label(item)}>
          <IconButton
            icon={icon}
            color={palette.secondary}
            label={label(item)}
            onPress={() => onPress(item)}
          />
        </div>
      ))}
    </View>
  );

  const look = [styles.ruled, stacked ? styles.stack : styles.row];
  // A stacked row has its buttons beside the first cell.
  const content = stacked ? (
    <>
      {cells[0]}
      {tools}
      {cells.slice(1)}
    </>
  ) : (
    <>
      {cells}
      {tools}
    </>
  );
  if (!href)
    return (
      <View role="row" style={look}>
        {content}
      </View>
    );
  return (
    // The keyboard stops at the row's link; a pointer may press anywhere on it.
    <Pressable
      role="row"
      tabIndex={-1}
      onPress={() => router.navigate(href)}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      style={({ pressed }) => [look, (hovered || pressed) && styles.lit]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: target.glove,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  stack: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // The first row's rule hides under the card's edge.
  ruled: { marginTop: -1, borderTopWidth: 1, borderColor: palette.rule },
  lit: { backgroundColor: palette.page },
  head: { minHeight: 40, backgroundColor: palette.muted },
  heading: { ...font.tag, letterSpacing: 0.5, textTransform: "uppercase" },
  cell: { flexDirection: "row", alignItems: "center", gap: space.sm },
  columnCell: { paddingVertical: space.xs },
  stackedTitleCell: { flex: 1 },
  stackedCell: { width: "100%" },
  caption: { ...font.tag, minWidth: 88, maxWidth: "45%", flexShrink: 0 },
  text: { ...font.line, flexShrink: 1, minWidth: 0, color: palette.text },
  hug: { flexShrink: 1 },
  link: { flexShrink: 1, minHeight: space.xl, justifyContent: "center", borderRadius: corner.sm },
  buttons: { flexDirection: "row", justifyContent: "flex-end" },
  stackedButtons: { marginVertical: -space.sm, marginRight: -space.md },
});
