import type { RegisterName } from "@handtrail/domain";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "../../Button";
import { ConsolePage } from "../ConsolePage";

export function useRecordId(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

export function openRecord(register: RegisterName, id: string): void {
  router.push(`/console/${register}/${id}`);
}

interface RecordPageProps {
  title: string;
  register: RegisterName;
  /** Its screen in the app, where it can be worked on. Left out until the record has come. */
  inApp?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function RecordPage({
  title,
  register,
  inApp,
  actions,
  children,
}: RecordPageProps): ReactNode {
  const buttons = !!inApp && (
    <>
      {actions}
      <Button
        look="outline"
        icon="open-outline"
        label="Open in the app"
        onPress={() => router.push(inApp)}
      />
    </>
  );
  return (
    <ConsolePage title={title} parent={`/console/${register}`} actions={buttons}>
      {children}
    </ConsolePage>
  );
}
