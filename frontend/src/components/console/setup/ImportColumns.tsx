import {
  columnLetter,
  IMPORT_FIELD_NAMES,
  type ImportChoices,
  type ImportField,
  type ImportReport,
} from "@handtrail/domain";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { font, space } from "../../../../constants/tokens";
import { type Option, optionsOf } from "../../Chips";
import { ChoiceBox } from "../../Field";
import { Notice } from "../../Notice";

const FIELD_OPTIONS: Option<ImportField | "">[] = [
  { value: "", label: "Leave out" },
  ...optionsOf(IMPORT_FIELD_NAMES),
];
const HEADER_ROWS_OFFERED = 10;
const SKIPPED_SHOWN = 12;

interface ImportColumnsProps {
  preview: ImportReport;
  choices: ImportChoices;
  onChoose(choices: ImportChoices): void;
}

/** How the file was understood: its sheet, its headings and each column, all correctable. */
export function ImportColumns({ preview, choices, onChoose }: ImportColumnsProps): ReactNode {
  const { sheets, columns, question, skippedLines } = preview;
  const { sheet = preview.sheet ?? "", headerLine = preview.headerLine } = choices;
  const fields = choices.columns ?? columns.map(({ field }) => field);
  const headerOptions = Array.from(
    { length: Math.max(HEADER_ROWS_OFFERED, headerLine) + 1 },
    (_, line) => ({
      value: String(line),
      label: line === 0 ? "None" : `Row ${line}`,
    }),
  );
  // A field moves to the column that it is chosen for.
  const assign = (column: number, chosen: ImportField | null): void =>
    onChoose({
      ...choices,
      columns: fields.map((field, index) =>
        index === column ? chosen : field === chosen ? null : field,
      ),
    });

  return (
    <>
      {!!question && <Notice tone="warning" message={question} />}
      <View style={styles.grid}>
        {sheets.length > 1 && (
          <View style={styles.cell}>
            <ChoiceBox
              label="Sheet"
              options={[...(sheet ? [] : [""]), ...sheets].map((value) => ({
                value,
                label: value || "Choose",
              }))}
              value={sheet}
              onChange={(name) => onChoose({ sheet: name })}
            />
          </View>
        )}
        <View style={styles.cell}>
          <ChoiceBox
            label="Headings"
            options={headerOptions}
            value={String(headerLine)}
            onChange={(line) => onChoose({ sheet: choices.sheet, headerLine: Number(line) })}
          />
        </View>
      </View>
      <View style={styles.grid}>
        {columns.map(
          ({ heading, example }, column) =>
            !!(heading || example) && (
              <View key={column} style={styles.cell}>
                <ChoiceBox
                  label={`${columnLetter(column)}: ${heading || "no heading"}`}
                  options={FIELD_OPTIONS}
                  value={fields[column] ?? ""}
                  onChange={(field) => assign(column, field || null)}
                />
                <Text numberOfLines={1} style={font.fact}>
                  {example || "Empty"}
                </Text>
              </View>
            ),
        )}
      </View>
      {skippedLines.length > 0 && (
        <Notice
          tone="info"
          message={`Left out as a title, a repeated heading or a total: row ${skippedLines.slice(0, SKIPPED_SHOWN).join(", ")}${skippedLines.length > SKIPPED_SHOWN ? " and more" : ""}.`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: space.md },
  cell: { flexGrow: 1, flexBasis: 136, maxWidth: 220, gap: space.xs },
});
