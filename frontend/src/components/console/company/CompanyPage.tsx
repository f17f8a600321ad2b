import type { ReactNode } from "react";
import { useProfile } from "../../../store/shift";
import { Abreast, ConsolePage } from "../ConsolePage";
import { DetailsPanel } from "./DetailsPanel";
import { RetentionPanel } from "./RetentionPanel";
import { MailsPanel, ModulesPanel } from "./SwitchPanels";
import { TestMessagePanel } from "./TestMessagePanel";

export function CompanyPage(): ReactNode {
  const { modules } = useProfile();
  return (
    <ConsolePage title="Company" subtitle="Settings that hold at every site.">
      <Abreast>
        <ModulesPanel />
        <DetailsPanel />
      </Abreast>
      <Abreast>
        {modules.includes("internal_ops") && <MailsPanel />}
        <>
          <TestMessagePanel />
          <RetentionPanel />
        </>
      </Abreast>
    </ConsolePage>
  );
}
