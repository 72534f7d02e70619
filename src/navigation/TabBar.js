import { StyleSheet, View } from "react-native";

import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { useColors } from "../hooks/useColors";
import { spacing } from "../theme/metrics";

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
        const { icon, title } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? "primary" : "secondaryText";
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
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
          </Touchable>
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
});
