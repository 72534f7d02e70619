import { StyleSheet, View } from "react-native";

import { spacing } from "../src/theme/metrics";
import AppText from "./AppText";
import Icon from "./Icon";
import Row from "./Row";
import Touchable from "./Touchable";

/**
 * A row of a ListGroup. `leading` replaces the `icon`, `badge` follows the
 * `value`, and `trailing` replaces the chevron of a row with `onPress`.
 */
export default function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  badge,
  isDestructive,
  onPress,
  trailing = onPress && <Icon name="chevron-right" />,
  ...touchableProps
}) {
  const content = (
    <>
      {leading ??
        (icon && (
          <Icon name={icon} color={isDestructive ? "error" : "secondaryText"} />
        ))}
      <View style={styles.texts}>
        <Row style={styles.titleRow}>
          <AppText
            variant="labelStrong"
            color={isDestructive ? "error" : "text"}
          >
            {title}
          </AppText>
          {Boolean(value) && (
            <AppText variant="label" color="secondaryText" numberOfLines={2}>
              {value}
            </AppText>
          )}
          {badge}
        </Row>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable onPress={onPress} style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  titleRow: { rowGap: 2 },
});
