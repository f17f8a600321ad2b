import { ERASED_NAMES } from "@handtrail/domain";
import { type ReactNode, useState } from "react";
import { useProfile } from "../../store/shift";
import { Button } from "../Button";
import { EraseDialog, type ErasureSubject } from "./EraseDialog";

/** Shown to admins, for someone who is not erased yet. It asks before it erases. */
export function EraseButton(subject: ErasureSubject): ReactNode {
  const [asking, setAsking] = useState(false);
  const offered = useProfile().user.role === "admin" && subject.name !== ERASED_NAMES[subject.kind];
  return (
    <>
      {offered && (
        <Button
          look="outline"
          icon="eye-off-outline"
          label="Erase personal data"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <EraseDialog {...subject} onClose={() => setAsking(false)} />}
    </>
  );
}
