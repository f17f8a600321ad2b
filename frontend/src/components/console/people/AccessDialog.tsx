import { countOf, type ListedUser, type User } from "@handtrail/domain";
import type { ComponentProps, ReactNode } from "react";
import type { Endpoint } from "../../../api/backend";
import { userCalls } from "../../../api/company";
import { useTask } from "../../../hooks/useTask";
import { useAdminChange } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useProfile } from "../../../store/shift";
import { Button } from "../../Button";
import { Dialog } from "../../Dialog";
import { Row } from "../../Row";
import { PanelRows } from "../ConsolePage";
import { useUserEditor } from "./UserDialog";

type Offer = ComponentProps<typeof Row> & { work(): Promise<void> };

const OWN_DEACTIVATION = {
  title: "Deactivate yourself?",
  message: "You are signed out at once, and only another admin can let you back in.",
  confirm: "Deactivate",
  danger: true,
};

/** The ways to let a user in or shut them out. */
export function AccessDialog({ user, onClose }: { user: ListedUser; onClose(): void }): ReactNode {
  const { id, name, active, sessionCount } = user;
  const isMe = useProfile().user.id === id;
  const send = useAdminChange();
  const { remove } = useUserEditor();
  const { ask, toast } = usePrompts();
  const { run: choose } = useTask((work: () => Promise<void>) => {
    onClose();
    return work();
  });
  const change = (call: Endpoint<User>, done: string): Promise<void> =>
    send(call).then(() => toast(done));
  async function deactivate(): Promise<void> {
    if (!isMe || (await ask(OWN_DEACTIVATION)))
      await change(userCalls.setActive(id, false), `${name} is deactivated`);
  }

  const offers = [
    active && {
      icon: "mail-outline",
      title: "Invite again",
      facts: [`Tells ${user.email ?? user.phone} how to sign in`],
      work: () => change(userCalls.act(id, "invite"), `An invitation is on its way to ${name}`),
    },
    active && {
      icon: "log-out-outline",
      title: "Sign out everywhere",
      facts: [`For a lost phone. Signed in on ${countOf(sessionCount, "device")}`],
      work: () => change(userCalls.act(id, "signout"), `${name} is signed out everywhere`),
    },
    active
      ? {
          icon: "pause-circle-outline",
          tone: "warning",
          title: "Deactivate",
          facts: ["Keeps them out until you reactivate them"],
          work: deactivate,
        }
      : {
          icon: "play-circle-outline",
          title: "Reactivate",
          facts: ["Lets them sign in again"],
          work: () => change(userCalls.setActive(id, true), `${name} is active again`),
        },
    {
      icon: "trash-outline",
      tone: "bad",
      title: "Delete",
      facts: ["Cannot be undone"],
      work: () => remove(user),
    },
  ] satisfies (Offer | false)[];

  return (
    <Dialog
      title={name}
      onClose={onClose}
      footer={<Button grow look="outline" label="Close" onPress={onClose} />}
    >
      <PanelRows>
        {offers.map(
          (offer) =>
            offer && <Row key={offer.title} {...offer} onPress={() => choose(offer.work)} />,
        )}
      </PanelRows>
    </Dialog>
  );
}
