import { countOf, type ImportProgress, LIMITS } from "@handtrail/domain";
import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { corner, font, palette, space } from "../../../../constants/tokens";
import { isFinal } from "../../../api/backend";
import { explain } from "../../../hooks/useTask";
import { Loading } from "../../Blank";
import { Button } from "../../Button";
import { Notice } from "../../Notice";
import { Toggle } from "../../Toggle";
import { ConsolePage, Panel } from "../ConsolePage";
import { ImportColumns } from "./ImportColumns";
import { ImportExample } from "./ImportExample";
import { ImportRows } from "./ImportRows";
import { useImport } from "./useImport";

const EMPLOYEES = "/console/employees";

function SavingBar({ saved = 0, total = 0 }: Partial<ImportProgress>): ReactNode {
  const percent = total && Math.round((100 * saved) / total);
  return (
    <>
      <View role="progressbar" aria-label="Import" aria-valuenow={percent} style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text style={font.line}>
        {total
          ? `Saving ${saved.toLocaleString("en")} of ${countOf(total, "employee")}`
          : "Sending and checking the file"}
      </Text>
    </>
  );
}

export function ImportPage(): ReactNode {
  const navigation = useNavigation();
  const job = useImport(() => {
    // The admin may have opened another page while a long import was saving.
    if (navigation.isFocused()) router.dismissTo(EMPLOYEES);
  });
  const { file, preview, lastPreview, checking, error, save, deactivateMissing } = job;
  const counts = preview && !preview.question ? preview.counts : undefined;
  const changes = counts
    ? counts.new + counts.changed + (deactivateMissing ? counts.missing : 0)
    : 0;
  const fault = !!error && (
    <Notice
      tone="bad"
      message={explain(error)}
      action={
        file && !isFinal(error) ? { label: "Check again", onPress: job.checkAgain } : undefined
      }
    />
  );

  return (
    <ConsolePage
      title="Import employees"
      subtitle="Nothing changes until you have seen the preview"
      parent={EMPLOYEES}
    >
      <Panel
        title={file?.name ?? "Your HR spreadsheet"}
        hint={`CSV or Excel (.xlsx), up to ${countOf(LIMITS.importRows, "row")}. Only names are needed; a staff number or email lets later imports follow each person.`}
        end={
          <Button
            look={file ? "outline" : "filled"}
            icon="document-attach-outline"
            label={file ? "Choose another file" : "Choose a file"}
            disabled={save.busy}
            onPress={job.pickFile}
          />
        }
      >
        {!counts && fault}
        {checking && !lastPreview && <Loading />}
        {lastPreview && (
          <ImportColumns preview={lastPreview} choices={job.choices} onChoose={job.choose} />
        )}
      </Panel>
      {!file && <ImportExample />}
      {counts && (
        <Panel
          title="Preview"
          hint="Every row is imported, or none."
          end={
            <Button
              icon="checkmark-outline"
              label={changes > 0 ? `Save ${countOf(changes, "change")}` : "Nothing to save"}
              disabled={checking || counts.faulty > 0 || changes === 0}
              busy={save.busy}
              onPress={save.run}
            />
          }
        >
          {fault}
          {save.busy && <SavingBar {...job.progress} />}
          {counts.faulty > 0 && (
            <Notice
              tone="bad"
              message={`Correct ${countOf(counts.faulty, "faulty row")} in the file, then choose it again.`}
            />
          )}
          <Toggle
            label="Deactivate those who left"
            hint="For a file of all current staff: whoever is not in it becomes inactive, and whoever is back in it active."
            value={deactivateMissing}
            onChange={job.setDeactivateMissing}
          />
        </Panel>
      )}
      {preview && counts && (
        <ImportRows key={file?.id} preview={preview} deactivateMissing={deactivateMissing} />
      )}
    </ConsolePage>
  );
}

const styles = StyleSheet.create({
  track: {
    height: space.sm,
    borderRadius: corner.pill,
    overflow: "hidden",
    backgroundColor: palette.rule,
  },
  fill: { height: "100%", backgroundColor: palette.teal },
});
