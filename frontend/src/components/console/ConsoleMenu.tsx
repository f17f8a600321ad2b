import { Image } from "expo-image";
import { Link, usePathname } from "expo-router";
import { type ReactNode, useState } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import mark from "../../../assets/mark.png";
import { corner, font, palette, space, target } from "../../../constants/tokens";
import { useProfile } from "../../store/shift";
import { IconButton } from "../Button";
import { Icon } from "../Icon";
import { isAt, type MenuEntry, menuFor } from "./menu";
import { SIDEBAR_WIDTH } from "./room";

function MenuLink({ label, href, icon, onPress }: MenuEntry & { onPress?(): void }): ReactNode {
  const here = isAt(usePathname(), href);
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Link href={href} asChild>
      {/* On Link, onPress would replace the router's handler and cause a full page load. */}
      <Pressable
        onPress={onPress}
        aria-current={here ? "page" : undefined}
        onHoverIn={() => setIsHovered(true)}
        onHoverOut={() => setIsHovered(false)}
        style={styles.link}
      >
        {({ pressed }) => (
          <View
            style={[
              styles.entry,
              !!onPress && styles.touched,
              isHovered && styles.hovered,
              (here || pressed) && styles.here,
            ]}
          >
            <View style={[styles.square, here && styles.squareHere]}>
              <Icon name={icon} size={16} color={here ? palette.card : palette.teal} />
            </View>
            <Text style={[styles.label, here && styles.labelHere]}>{label}</Text>
          </View>
        )}
      </Pressable>
    </Link>
  );
}

/** The console's pages. With `onClose` it stands over the page, on a narrow screen. */
export function ConsoleMenu({ onClose }: { onClose?(): void }): ReactNode {
  const { modules } = useProfile();
  return (
    <View role="navigation" aria-label="Console" style={styles.menu}>
      <View style={styles.brand}>
        <View style={styles.markGround}>
          <Image source={mark} alt="" accessibilityLabel="" style={styles.mark} />
        </View>
        <View style={styles.fill}>
          <Text style={font.heading}>Handtrail</Text>
          <Text style={font.fact}>Admin console</Text>
        </View>
        {onClose && <IconButton icon="close-outline" label="Close menu" onPress={onClose} />}
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {menuFor(modules).map(({ heading, entries }) => (
          <View key={heading}>
            <Text style={styles.heading}>{heading}</Text>
            {entries.map((entry) => (
              <MenuLink key={entry.href} {...entry} onPress={onClose} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  menu: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  fill: { flex: 1 },
  brand: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  markGround: { padding: 6, borderRadius: corner.md, backgroundColor: palette.tealDark },
  mark: { width: 28, height: 28 },
  groups: { padding: space.sm, gap: space.md },
  heading: {
    ...font.tag,
    padding: space.sm,
    letterSpacing: 1,
    textTransform: "uppercase",
    color: palette.hint,
  },
  link: { borderRadius: corner.md },
  entry: {
    minHeight: 44,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: corner.md,
  },
  touched: { minHeight: target.thumb },
  hovered: { backgroundColor: palette.page },
  here: { backgroundColor: palette.tealWash },
  square: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: corner.md,
    backgroundColor: palette.muted,
  },
  squareHere: { backgroundColor: palette.teal },
  label: { ...font.label, flex: 1, color: palette.text },
  labelHere: { fontWeight: "800", color: palette.tealDark },
});
