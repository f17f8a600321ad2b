import {
  countOf,
  MODULE_NAMES,
  moduleSchema,
  type Profile,
  ROLE_NAMES,
  workModules,
} from "@handtrail/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, Text } from "react-native";
import { font, space } from "../../../constants/tokens";
import { useTask } from "../../hooks/useTask";
import { usePrompts } from "../../store/prompts";
import { useSession } from "../../store/session";
import { useProfile } from "../../store/shift";
import { useAttentionCount, usePendingCount } from "../../store/sync";
import { Button } from "../Button";
import { Card, Section } from "../Card";
import { Notice } from "../Notice";
import { Pill } from "../Pill";
import { Row } from "../Row";
import { Screen } from "../Screen";
import { Initials } from "./Initials";

function whyNoTabs({ user, company }: Profile): string {
  if (company.modules.length === 0) return "Your company has no mobile modules enabled";
  const own = workModules({ role: user.role, subscribed: moduleSchema.options }).map(
    (module) => MODULE_NAMES[module],
  );
  return `Your role works in ${own.join(", ")}, which is not enabled for your company. Ask an admin.`;
}

export function SettingsHome(): ReactNode {
  const session = useSession();
  const { ask } = usePrompts();
  const profile = useProfile();
  const { user, company, sites, modules } = profile;
  const pending = usePendingCount();
  const lost = useAttentionCount();

  const signOut = useTask(async () => {
    const message = `${countOf(pending, "change is", "changes are")} not sent yet. This phone keeps unsent work until you sign in on it again.`;
    if (
      pending === 0 ||
      (await ask({ title: "Sign out with work waiting?", message, confirm: "Sign out" }))
    )
      await session.signOut();
  });

  return (
    <Screen title="Settings" subtitle="Your account and this phone">
      {modules.length === 0 && <Notice tone="warning" message={whyNoTabs(profile)} />}
      <Card style={styles.identity}>
        <Initials name={user.name} size={72} />
        <Text style={[font.figure, styles.centred]}>{user.name}</Text>
        <Text style={[font.line, styles.centred]}>{user.email ?? user.phone}</Text>
        <Pill label={ROLE_NAMES[user.role]} tone="brand" />
      </Card>
      <Section title="This phone">
        <Card flush>
          <Row
            icon="sync-outline"
            caption="Sync"
            title={`${pending} pending`}
            onPress={() => router.navigate("/sync")}
          />
          {lost > 0 && (
            <Row
              icon="alert-circle-outline"
              tone="accent"
              caption="Needs attention"
              title={countOf(lost, "record")}
              onPress={() => router.navigate("/sync")}
            />
          )}
        </Card>
      </Section>
      {user.role === "admin" && (
        <Section title="Manage">
          <Card flush>
            <Row
              icon="people-outline"
              title="Employees"
              onPress={() => router.navigate("/manage/employees")}
            />
            <Row
              icon="location-outline"
              title="Storage locations"
              onPress={() => router.navigate("/manage/locations")}
            />
            {Platform.OS === "web" && (
              <Row
                icon="desktop-outline"
                title="Admin console"
                onPress={() => router.navigate("/console")}
              />
            )}
          </Card>
        </Section>
      )}
      <Section title="Company">
        <Card flush>
          <Row icon="business-outline" caption="Company" title={company.name} />
          <Row
            icon="navigate-outline"
            caption="Your site"
            title={sites.find(({ id }) => id === user.siteId)?.name}
          />
          <Row
            icon="apps-outline"
            caption="Modules"
            title={company.modules.map((module) => MODULE_NAMES[module]).join(", ") || "None"}
          />
          <Row
            icon="time-outline"
            caption="Time zone"
            title={company.timezone.replaceAll("_", " ")}
          />
        </Card>
      </Section>
      <Button look="outline" icon="log-out-outline" label="Sign out" onPress={signOut.run} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", gap: space.sm },
  centred: { textAlign: "center", maxWidth: "100%" },
});
