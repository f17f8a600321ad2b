import type { Checklist, Module } from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useProfile } from "../../../store/shift";
import type { IconName } from "../../Icon";
import { Pill } from "../../Pill";
import { Row } from "../../Row";
import { Panel, PanelRows } from "../ConsolePage";

interface SetUpStep {
  key: keyof Checklist;
  icon: IconName;
  title: string;
  hint: string;
  page: string;
  /** Only a company with one of these needs it. */
  usedBy?: Module[];
}

const STEPS: SetUpStep[] = [
  {
    key: "modules",
    icon: "apps-outline",
    title: "Turn on a module",
    hint: "A mailroom, a store counter or a dock. Send a test mail while you are there.",
    page: "company",
  },
  {
    key: "employees",
    icon: "people-outline",
    title: "Import your employees",
    hint: "From a CSV or Excel file, as your HR system saves it.",
    page: "employees",
    usedBy: ["internal_ops"],
  },
  {
    key: "locations",
    icon: "location-outline",
    title: "Lay out your bins",
    hint: "Generate zones, shelves and bins, and print their barcodes.",
    page: "locations",
    usedBy: ["internal_ops", "click_collect"],
  },
  {
    key: "users",
    icon: "key-outline",
    title: "Invite your staff",
    hint: "They sign in with a code, so there are no passwords to hand out.",
    page: "users",
  },
  {
    key: "packages",
    icon: "qr-code-outline",
    title: "Receive the first parcel",
    hint: "Set up a phone, sign in on it, and tap Receive.",
    page: "phones",
  },
];

export function SetUpSteps({ done }: { done: Checklist }): ReactNode {
  const { modules } = useProfile();
  const steps = STEPS.filter(
    ({ usedBy }) => usedBy?.some((module) => modules.includes(module)) ?? true,
  );
  const count = steps.filter(({ key }) => done[key]).length;
  return (
    <Panel title="Set up Handtrail" hint={`${count} of ${steps.length} steps done`}>
      <PanelRows>
        {steps.map(({ key, icon, title, hint, page }) => (
          <Row
            key={key}
            icon={icon}
            title={title}
            facts={[hint]}
            onPress={() => router.navigate(`/console/${page}`)}
            {...(done[key] && {
              icon: "checkmark-outline",
              tone: "good",
              end: <Pill label="Done" tone="good" />,
            })}
          />
        ))}
      </PanelRows>
    </Panel>
  );
}
