import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import BillsScreen from "../features/forecast/BillsScreen";
import HomeScreen from "../features/home/HomeScreen";
import RemindersScreen from "../features/reminders/RemindersScreen";
import SettingsScreen from "../features/settings/SettingsScreen";
import { selectDueReadings } from "../redux/reminderSelectors";
import TabBar from "./TabBar";
import TabStoreProvider from "./TabStoreProvider";

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  const dueCount = useSelector((state) => selectDueReadings(state).length);

  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={(layoutProps) => <TabStoreProvider {...layoutProps} />}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: t("common.tabs.meters"), icon: "counter" }}
      />
      <Tab.Screen
        name="Bills"
        component={BillsScreen}
        options={{ title: t("common.tabs.bills"), icon: "radar" }}
      />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={{
          title: t("common.tabs.reminders"),
          icon: "bell-outline",
          ...(dueCount > 0 && {
            tabBarBadge: dueCount,
            tabBarAccessibilityLabel: t("common.tabs.remindersDue", {
              dueCount,
            }),
          }),
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t("common.tabs.settings"), icon: "cog-outline" }}
      />
    </Tab.Navigator>
  );
}
