import { countOf } from "@handtrail/domain";
import type { ReactNode } from "react";
import { useTask } from "../../hooks/useTask";
import { handIn, type LeftWork } from "../../services/leftWork";
import { useLeftWork } from "../../store/leftWork";
import { usePrompts } from "../../store/prompts";
import { useProfile, useShift } from "../../store/shift";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { Row } from "../Row";

function HandInButton({ work, onDone }: { work: LeftWork; onDone(): Promise<void> }): ReactNode {
  const shift = useShift();
  const { ask, toast } = usePrompts();
  const { userId, userName } = work;
  const task = useTask(async () => {
    const agreed = await ask({
      title: `Hand in the work of ${userName}?`,
      message:
        "This is for a user who has been deactivated and cannot sign in. The history will show their name and yours.",
      confirm: "Hand in",
    });
    if (!agreed) return;
    const lost = await handIn(shift, userId).finally(onDone);
    if (lost === 0) toast("Work handed in");
    else toast(`Handed in. ${countOf(lost, "change needs", "changes need")} attention.`, "warning");
  });
  return <Button look="outline" label="Hand in" busy={task.busy} onPress={task.run} />;
}

/** What others left on this phone when they signed out. */
export function ColleaguesWork(): ReactNode {
  const { server } = useShift();
  const { user } = useProfile();
  const [everyones, reload] = useLeftWork();
  const others = everyones.filter((work) => work.server === server && work.userId !== user.id);
  if (others.length === 0) return null;
  return (
    <Section title="Left by others">
      <Card flush>
        {others.map((work) => (
          <Row
            key={work.userId}
            icon="person-outline"
            tone="warning"
            title={work.userName}
            facts={[`${countOf(work.count, "change")}, kept until they sign in here`]}
            end={user.role === "admin" && <HandInButton work={work} onDone={reload} />}
          />
        ))}
      </Card>
    </Section>
  );
}
