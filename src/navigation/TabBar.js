import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import TabButton from "../../components/TabButton";
import { useColors } from "../hooks/useColors";
import { radii, spacing } from "../theme/metrics";

function Badge({ count }) {
  const colors = useColors();

  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        { backgroundColor: colors.warning, borderColor: colors.surface },
      ]}
    >
      <AppText variant="captionStrong" color="surface" allowFontScaling={false}>
        {count}
      </AppText>
    </View>
  );
}

/** Tabs share the width by the length of their labels, so that German fits a 320 pt screen. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  const colors = useColors();

  function handlePress(route) {
    navigation.emit({ type: "tabPress", target: route.key });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const { icon, title, tabBarBadge, tabBarAccessibilityLabel } =
          descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "secondaryText";
        return (
          <TabButton
            key={route.key}
            aria-label={tabBarAccessibilityLabel ?? title}
            isSelected={isSelected}
            onPress={() => handlePress(route)}
            style={styles.tab}
          >
            <Icon name={icon} size={24} color={color} />
            <AppText
              variant={isSelected ? "captionStrong" : "caption"}
              color={color}
              allowFontScaling={false}
              numberOfLines={1}
            >
              {title}
            </AppText>
            {tabBarBadge && <Badge count={tabBarBadge} />}
          </TabButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
  },
  tab: {
    flexGrow: 1,
    alignItems: "center",
    gap: 2,
    minWidth: 52,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  badge: {
    position: "absolute",
    top: 2,
    left: "50%",
    alignItems: "center",
    minWidth: 20,
    marginLeft: 2,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.round,
  },
});
