import {
  countOf,
  type ImportChoices,
  type ImportProgress,
  type ImportReport,
  importTally,
  LIMITS,
  refuse,
  SECOND,
} from "@handtrail/domain";
import { skipToken, useQuery } from "@tanstack/react-query";
import { getDocumentAsync } from "expo-document-picker";
import { useState } from "react";
import { employeeImport, employeeImportProgress } from "../../../api/directory";
import { type Task, useTask } from "../../../hooks/useTask";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useShift } from "../../../store/shift";

interface ChosenFile {
  id: string;
  name: string;
  content: Blob;
}

export interface EmployeeImport {
  file?: ChosenFile;
  pickFile(): Promise<void>;
  choices: ImportChoices;
  choose(choices: ImportChoices): void;
  deactivateMissing: boolean;
  setDeactivateMissing(value: boolean): void;
  /** The last one stays on show while `checking`. */
  preview?: ImportReport;
  /** The file's last successful preview. Kept after an error, so that a rejected choice can be changed. */
  lastPreview?: ImportReport;
  checking: boolean;
  checkAgain(): unknown;
  error: unknown;
  save: Task<[]>;
  progress?: ImportProgress;
}

async function pickSpreadsheet(): Promise<Omit<ChosenFile, "id"> | undefined> {
  const { assets } = await getDocumentAsync({
    type: [".csv", ".tsv", ".txt", ".xlsx", ".xls"],
    base64: false,
  });
  const file = assets?.[0]?.file;
  if (!file) return undefined;
  if (file.size > LIMITS.importBytes)
    refuse(
      "too_large",
      `${file.name} is larger than ${LIMITS.importBytes / 2 ** 20} MB. Remove the columns that are not needed, or split it.`,
    );
  // A copy, so that what is imported is what was previewed, even if the file is edited meanwhile.
  return { name: file.name, content: new Blob([await file.arrayBuffer()]) };
}

/** From choosing a file, through a preview that follows every choice, to saving it. */
export function useImport(onSaved: () => void): EmployeeImport {
  const shift = useShift();
  const send = useAdminChange();
  const { ask, toast } = usePrompts();
  const [file, setFile] = useState<ChosenFile>();
  const [choices, choose] = useState<ImportChoices>({});
  const [deactivateMissing, setDeactivateMissing] = useState(false);
  const [failure, setFailure] = useState<unknown>();
  const [lastPreview, setLastPreview] = useState<ImportReport>();
  const options = { ...choices, deactivateMissing };

  const preview = useQuery({
    queryKey: ["import preview", file?.id, options],
    queryFn: file
      ? () =>
          shift.online("An import", (backend) =>
            backend.call(employeeImport(file.content, { ...options, dryRun: true })),
          )
      : skipToken,
    placeholderData: (last, query) => (query?.queryKey[1] === file?.id ? last : undefined),
    // Each preview uploads the file, so only a choice asks for another.
    staleTime: "static",
    gcTime: 0,
  });
  if (preview.data && preview.data !== lastPreview) setLastPreview(preview.data);

  const save = useTask(async () => {
    if (!file || !preview.data) return;
    const leavers = deactivateMissing ? preview.data.counts.missing : 0;
    const question = {
      title: `Deactivate ${countOf(leavers, "employee")}?`,
      message:
        "They are not in this file. They can no longer be assigned parcels, and their history stays.",
      confirm: "Import and deactivate",
      danger: true,
    };
    if (leavers > 0 && !(await ask(question))) return;
    setFailure(undefined);
    const { counts } = await send(employeeImport(file.content, { ...options, dryRun: false }));
    toast(`Imported: ${importTally(counts, deactivateMissing)}`);
    onSaved();
  }, setFailure);

  const progress = useQuery({
    queryKey: [employeeImportProgress.path, save.busy],
    async queryFn({ client, queryKey }) {
      const now = await shift.backend.call(employeeImportProgress);
      // The count is gone a moment before the answer comes.
      return now.total > 0 ? now : (client.getQueryData<ImportProgress>(queryKey) ?? now);
    },
    enabled: save.busy,
    refetchInterval: SECOND / 2,
    gcTime: 0,
  });

  async function pickFile(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    setFailure(undefined);
    choose({});
    setLastPreview(undefined);
    setFile({ ...picked, id: shift.device.newId() });
  }

  return {
    file,
    pickFile: () => pickFile().catch(setFailure),
    choices,
    choose,
    deactivateMissing,
    setDeactivateMissing,
    preview: preview.data,
    lastPreview,
    checking: preview.isFetching,
    checkAgain: () => (setFailure(undefined), preview.refetch()),
    error: failure ?? preview.error,
    save,
    progress: progress.data,
  };
}
