import type { ReactNode } from "react";
import { companyCalls } from "../../../api/company";
import { useRemoteList } from "../../../store/remote";
import { ConsolePage } from "../ConsolePage";
import { DataTable } from "../DataTable";
import { useWhen } from "../useWhen";

export function LogPage(): ReactNode {
  const when = useWhen();
  const list = useRemoteList(["/company/log"], (backend, cursor) =>
    backend.call(companyCalls.log(cursor)),
  );
  return (
    <ConsolePage title="Admin log" subtitle="What admins have changed and exported, newest first.">
      <DataTable
        label="Admin log"
        list={list}
        blank={{
          icon: "reader-outline",
          title: "Nothing has been changed yet",
          hint: "Invite a user or add a site, and it shows here.",
        }}
        columns={[
          { heading: "Change", share: 2.2, cell: (line) => line.summary },
          { heading: "Concerning", share: 1.4, cell: (line) => line.subjectName },
          { heading: "By", cell: (line) => line.userName ?? "The server" },
          { heading: "When", cell: (line) => when(line.createdAt) },
        ]}
      />
    </ConsolePage>
  );
}
