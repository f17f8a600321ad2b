import {
  type Company,
  type CompanyChange,
  countOf,
  type Module,
  MODULE_NAMES,
  moduleSchema,
  type OpenWork,
  openWorkInWords,
  RECIPIENT_MAIL_NAMES,
  type RecipientMail,
  recipientMailSchema,
} from "@handtrail/domain";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { companyCalls } from "../../../api/company";
import { explain, useTask } from "../../../hooks/useTask";
import { useAdminChange } from "../../../store/editor";
import { type Question, usePrompts } from "../../../store/prompts";
import { useProfile, useShift } from "../../../store/shift";
import { Toggle } from "../../Toggle";
import { Panel } from "../ConsolePage";

const MODULE_HINTS: Record<Module, string> = {
  internal_ops: "A mailroom: receive, assign and deliver to employees",
  click_collect: "A store counter: shelve orders and release them by QR code or PIN",
  crossdock: "A dock: consolidate cartons and label the next leg",
};

const MAIL_HINTS: Record<RecipientMail, string> = {
  arrived: "When parcels are assigned to them",
  held: "Says where to collect it",
  attempted: "When nobody was there to sign",
  signed_for: "When someone else signed for their parcel",
  reminder: "Once, for a parcel that stays held",
};

const including = <Key,>(keys: Key[], key: Key, on: boolean): Key[] =>
  on ? [...keys, key] : keys.filter((other) => other !== key);

/** A switch that moves at once. Saves wait their turn, and each builds on what the server then has. */
function useSwitch(
  saved: boolean,
  changeOf: (company: Company, on: boolean) => CompanyChange,
): [boolean, (on: boolean) => void] {
  const { backend } = useShift();
  const send = useAdminChange();
  const { toast } = usePrompts();
  const saving = useMutation({
    scope: { id: "company" },
    mutationFn: async (on: boolean) =>
      send(companyCalls.change(changeOf(await backend.call(companyCalls.read()), on))),
    onError: (error) => toast(explain(error), "bad"),
    networkMode: "always",
  });
  return [saving.isPending ? saving.variables : saved, saving.mutate];
}

function turningOff(module: Module, work: OpenWork): Question {
  const open = openWorkInWords(work);
  const paragraphs = [
    open.length > 0
      ? `It still has ${open.join(" and ")}. Nobody can see or finish that work while the module is off.`
      : "It has no open work.",
    work.users > 0 && `${countOf(work.users, "user")} will be left without a tab to work in.`,
    "Nothing is deleted, and scans that are queued on phones still arrive.",
  ];
  return {
    title: `Turn off ${MODULE_NAMES[module]}?`,
    message: paragraphs.filter(Boolean).join("\n\n"),
    confirm: "Turn off",
    danger: true,
  };
}

function ModuleSwitch({ module }: { module: Module }): ReactNode {
  const { backend } = useShift();
  const { ask } = usePrompts();
  const [value, save] = useSwitch(
    useProfile().company.modules.includes(module),
    ({ modules, revision }, on) => ({
      modules: including(modules, module, on),
      revision,
    }),
  );
  const turn = useTask(async (on: boolean) => {
    if (on || (await ask(turningOff(module, await backend.call(companyCalls.openWork(module))))))
      save(on);
  });
  return (
    <Toggle
      label={MODULE_NAMES[module]}
      hint={MODULE_HINTS[module]}
      value={value}
      onChange={turn.run}
    />
  );
}

function MailSwitch({ mail }: { mail: RecipientMail }): ReactNode {
  const [value, save] = useSwitch(
    useProfile().company.recipientMails.includes(mail),
    ({ recipientMails }, on) => ({
      recipientMails: including(recipientMails, mail, on),
    }),
  );
  return (
    <Toggle
      label={RECIPIENT_MAIL_NAMES[mail]}
      hint={MAIL_HINTS[mail]}
      value={value}
      onChange={save}
    />
  );
}

export function ModulesPanel(): ReactNode {
  return (
    <Panel title="Modules" hint="Each is a tab in the app.">
      {moduleSchema.options.map((module) => (
        <ModuleSwitch key={module} module={module} />
      ))}
    </Panel>
  );
}

export function MailsPanel(): ReactNode {
  return (
    <Panel title="Mails to employees" hint="Sent to those who have an email in the directory.">
      {recipientMailSchema.options.map((mail) => (
        <MailSwitch key={mail} mail={mail} />
      ))}
    </Panel>
  );
}
