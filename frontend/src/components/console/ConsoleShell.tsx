import { ROLE_NAMES } from "@handtrail/domain";
import { router, Slot } from "expo-router";
import { type ReactNode, useState } from "react";
import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { corner, font, palette, space } from "../../../constants/tokens";
import { useProfile } from "../../store/shift";
import { Initials } from "../account/Initials";
import { Button, IconButton } from "../Button";
import { ConsoleMenu } from "./ConsoleMenu";
import { useRoom } from "./room";

const TO_APP = {
  icon: "phone-portrait-outline",
  label: "Back to the app",
  onPress: () => router.dismissTo("/"),
} as const;

function TopBar({ onMenu }: { onMenu?(): void }): ReactNode {
  const { user, company } = useProfile();
  return (
    <View role="banner" style={[styles.bar, !onMenu && styles.wideBar]}>
      {onMenu && <IconButton icon="menu-outline" label="Menu" onPress={onMenu} />}
      <Text numberOfLines={1} style={[font.strong, styles.fill]}>
        {company.name}
      </Text>
      {onMenu ? <IconButton {...TO_APP} /> : <Button look="plain" {...TO_APP} />}
      <Pressable
        role="button"
        aria-label={`${user.name}: settings and sign-out`}
        onPress={() => router.dismissTo("/settings")}
        style={styles.chip}
      >
        <Initials name={user.name} size={32} />
        {!onMenu && (
          <View style={styles.who}>
            <Text numberOfLines={1} style={styles.name}>
              {user.name}
            </Text>
            <Text numberOfLines={1} style={font.fact}>
              {ROLE_NAMES[user.role]}
            </Text>
          </View>
        )}
      </Pressable>
    </View>
  );
}

/** The console's layout: the menu and the top bar around the current page. */
export function ConsoleShell(): ReactNode {
  const { sidebar } = useRoom();
  const [menuOpen, setMenuOpen] = useState(false);
  const closeMenu = (): void => setMenuOpen(false);
  return (
    <SafeAreaView style={styles.shell}>
      {sidebar && <ConsoleMenu />}
      <View style={styles.fill}>
        <TopBar onMenu={sidebar ? undefined : () => setMenuOpen(true)} />
        <Slot />
      </View>
      {menuOpen && !sidebar && (
        <Modal transparent aria-label="Menu" onRequestClose={closeMenu}>
          <SafeAreaView style={styles.scrim}>
            <ConsoleMenu onClose={closeMenu} />
            <Pressable aria-hidden tabIndex={-1} onPress={closeMenu} style={styles.fill} />
          </SafeAreaView>
        </Modal>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: "row", backgroundColor: palette.page },
  fill: { flex: 1 },
  scrim: { flex: 1, flexDirection: "row", backgroundColor: palette.scrim },
  bar: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.lg,
    borderBottomWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  wideBar: { paddingLeft: space.xl, paddingRight: space.xl },
  chip: {
    maxWidth: 220,
    flexDirection: "row",
    alignItems: "center",
    padding: space.xs,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.muted,
  },
  who: { flexShrink: 1, paddingLeft: space.sm, paddingRight: space.md },
  name: { ...font.label, fontWeight: "800", color: palette.text },
});
