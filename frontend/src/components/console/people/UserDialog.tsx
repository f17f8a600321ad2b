import { ROLE_NAMES, roleSchema, type User, workModules } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { userCalls } from "../../../api/company";
import { useEntry } from "../../../hooks/useEntry";
import { type Editor, useEditor } from "../../../store/editor";
import { usePrompts } from "../../../store/prompts";
import { useProfile } from "../../../store/shift";
import { optionsOf } from "../../Chips";
import { ChoiceField, Field } from "../../Field";
import { FormDialog } from "../../FormDialog";
import { Notice } from "../../Notice";
import { useSiteOptions } from "../filters/FilterBoxes";

export function useUserEditor(): Editor<User> {
  return useEditor(
    userCalls,
    ({ name }) => name,
    "They are signed out for good, and their email and phone are free for another user. History keeps their name.",
  );
}

/** Invites a user, or edits the given one. */
export function UserDialog({ user, onClose }: { user?: User; onClose(): void }): ReactNode {
  const { save } = useUserEditor();
  const { toast } = usePrompts();
  const { company, user: me } = useProfile();
  const withWork = roleSchema.options.filter(
    (role) => role === "admin" || workModules({ role, subscribed: company.modules }).length > 0,
  );
  const entry = useEntry(
    {
      name: user?.name ?? "",
      email: user?.email ?? "",
      phone: user?.phone ?? "",
      role: user?.role ?? withWork.find((role) => role !== "admin") ?? "clerk",
      siteId: (user ?? me).siteId,
    },
    async (values) => {
      const saved = await save(user, values);
      if (!user) toast(`An invitation is on its way to ${saved.email ?? saved.phone}`);
      onClose();
    },
  );
  const { form } = entry;
  const role = useWatch({ control: form.control, name: "role" });
  return (
    <FormDialog
      title={user ? "Edit user" : "Invite user"}
      confirm={user ? "Save" : "Send invitation"}
      entry={entry}
      onClose={onClose}
    >
      <Field form={form} name="name" label="Name" autoCapitalize="words" autoFocus />
      <Field form={form} name="email" label="Email" inputMode="email" autoCapitalize="none" />
      <Field
        form={form}
        name="phone"
        label="Phone"
        inputMode="tel"
        placeholder="For sign-in codes by text"
      />
      <ChoiceField form={form} name="role" label="Role" options={optionsOf(ROLE_NAMES)} />
      {!withWork.includes(role) && (
        <Notice tone="warning" message="This role's module is off. Turn it on under Company." />
      )}
      {user?.id === me.id && role !== "admin" && (
        <Notice
          tone="warning"
          message="You will lose this console, and only another admin can give it back."
        />
      )}
      <ChoiceField form={form} name="siteId" label="Site" options={useSiteOptions()} />
    </FormDialog>
  );
}
