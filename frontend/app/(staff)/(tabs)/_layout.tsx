import { MODULE_NAMES, moduleSchema } from "@handtrail/domain";
import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { Tabs } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MODULE_TABS } from "../../../constants/moduleTabs";
import { font, palette, space } from "../../../constants/tokens";
import { Icon, type IconName } from "../../../src/components/Icon";
import { tick } from "../../../src/lib/feedback";
import { useProfile } from "../../../src/store/shift";
import { useAttentionCount } from "../../../src/store/sync";

function tab(title: string, icon: IconName): BottomTabNavigationOptions {
  const letterCount = title.replace(/\W/g, "").length;
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
    // Each takes the width that its label needs, so that five fit on a narrow phone.
    tabBarItemStyle: { flexGrow: letterCount + 2 },
  };
}

export default function HomeTabs(): ReactNode {
  const { modules } = useProfile();
  const attention = useAttentionCount();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      backBehavior="history"
      screenListeners={{ tabPress: tick }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.teal,
        tabBarInactiveTintColor: palette.hint,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: styles.badge,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: 60 + bottom }],
      }}
    >
      <Tabs.Screen name="index" options={{ href: null }} />
      {moduleSchema.options.map((module) => (
        <Tabs.Protected key={module} guard={modules.includes(module)}>
          <Tabs.Screen
            name={MODULE_TABS[module].route}
            options={tab(MODULE_NAMES[module], MODULE_TABS[module].icon)}
          />
        </Tabs.Protected>
      ))}
      <Tabs.Protected guard={modules.length > 0}>
        <Tabs.Screen name="search" options={tab("Search", "search-outline")} />
      </Tabs.Protected>
      <Tabs.Screen
        name="settings"
        options={{ ...tab("Settings", "settings-outline"), tabBarBadge: attention || undefined }}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderColor: palette.rule,
    backgroundColor: palette.card,
  },
  badge: { backgroundColor: palette.orangeText },
  label: {
    fontSize: font.tag.fontSize,
    fontWeight: font.tag.fontWeight,
    marginHorizontal: -space.sm,
    maxWidth: 120,
  },
});
