import type { ReactNode } from "react";
import { Text } from "react-native";
import { font } from "../../constants/tokens";
import type { Question } from "../store/prompts";
import { GlovedContext } from "../store/target";
import { Button } from "./Button";
import { Dialog } from "./Dialog";

export function QuestionDialog({
  title,
  message,
  confirm,
  cancel = "Cancel",
  danger,
  onAnswer,
}: Question & { onAnswer(yes: boolean): void }): ReactNode {
  return (
    <Dialog
      title={title}
      onClose={() => onAnswer(false)}
      footer={
        // A question may come up on the dock.
        <GlovedContext value>
          <Button grow look="outline" label={cancel} onPress={() => onAnswer(false)} />
          <Button
            grow
            look={danger ? "danger" : "filled"}
            label={confirm}
            onPress={() => onAnswer(true)}
          />
        </GlovedContext>
      }
    >
      <Text style={font.body}>{message}</Text>
    </Dialog>
  );
}
