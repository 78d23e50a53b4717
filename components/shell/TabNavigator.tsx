import Ionicons from "@expo/vector-icons/Ionicons";
import { BlurView } from "expo-blur";
import { Tabs } from "expo-router/js-tabs";
import { NativeTabs } from "expo-router/native-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useQueueTime } from "@/components/queue/useQueueTime";
import { useAccent } from "@/components/ui/AccentScope";
import { filterPostsByStatus } from "@/lib/queue/postRules";
import { useServices } from "@/lib/services/ServicesContext";
import { useOwnerData } from "@/lib/storage/ownerScope";
import { COLORS } from "@/lib/theme/colors";

const TABS = [
  { route: "index", label: "accounts", icon: "people", symbol: "person.2" },
  { route: "lists", label: "lists", icon: "reader", symbol: "list.bullet.rectangle" },
  { route: "queue", label: "queue", icon: "images", symbol: "photo.stack" },
  { route: "settings", label: "settings", icon: "settings", symbol: "gearshape" },
] as const;

const TAB_BAR_HEIGHT = 58;

interface TabBarProps {
  /** By route. A tab without an entry has no badge. */
  badges: Partial<Record<(typeof TABS)[number]["route"], string>>;
}

function SystemTabs({ badges }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    // Before iOS 26, the bar stays transparent unless the system finds the screen's scroll view.
    <NativeTabs disableTransparentOnScrollEdge tintColor={useAccent()[400]}>
      {TABS.map(({ route, label, symbol }) => (
        // Screens apply the insets themselves, through useBottomInset.
        <NativeTabs.Trigger key={route} name={route} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={{ default: symbol, selected: `${symbol}.fill` }} />
          <NativeTabs.Trigger.Label>{t(`common.tabs.${label}`)}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Badge hidden={badges[route] === undefined}>
            {badges[route]}
          </NativeTabs.Trigger.Badge>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

function TabBarBackground(): ReactNode {
  return (
    <BlurView intensity={80} tint="dark" style={StyleSheet.absoluteFill}>
      <View className="flex-1 border-t border-white/[0.07] bg-background/90" />
    </BlurView>
  );
}

function BlurredTabs({ badges }: TabBarProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const accent = useAccent();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenListeners={{ tabPress: () => haptics.playFeedback("tap") }}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: accent[400],
        tabBarInactiveTintColor: COLORS.tertiary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: "System", fontSize: 11, fontWeight: "600" },
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarBackground: () => <TabBarBackground />,
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${label}`),
            tabBarBadge: badges[route],
            tabBarIcon: ({ color, focused }) => (
              <Ionicons
                aria-hidden
                name={focused ? icon : `${icon}-outline`}
                size={22}
                color={color as string}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

export function TabNavigator(): ReactNode {
  const posts = useOwnerData((data) => data.posts);
  const dueCount = filterPostsByStatus(posts, "due", useQueueTime()).length;
  const badges = dueCount > 0 ? { queue: String(dueCount) } : {};
  return Platform.OS === "ios" ? <SystemTabs badges={badges} /> : <BlurredTabs badges={badges} />;
}

const styles = StyleSheet.create({
  badge: {
    backgroundColor: COLORS.warning,
    color: COLORS.inverse,
    fontFamily: "System",
    fontSize: 11,
    fontWeight: "700",
    end: -8,
  },
  tabBar: { position: "absolute", borderTopWidth: 0, elevation: 0, paddingTop: 2 },
});
