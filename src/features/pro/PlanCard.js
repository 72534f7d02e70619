import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import Touchable from "../../../components/Touchable";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { radii, spacing } from "../../theme/metrics";

export default function PlanCard({
  offer,
  savingPercent,
  isSelected,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatPercent } = useFormatters();
  const selectionStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, selectionStyle]}
      {...touchableProps}
    >
      <Icon
        name={isSelected ? "check-circle" : "circle-outline"}
        color={isSelected ? "primary" : "inputBorder"}
        size={24}
      />
      <View style={styles.texts}>
        <Row>
          <AppText variant="bodyStrong">
            {t(`pro.plans.${offer.plan}.name`)}
          </AppText>
          <AppText variant="bodyStrong">
            {t(`pro.plans.${offer.plan}.price`, { price: offer.displayPrice })}
          </AppText>
        </Row>
        <Row>
          <AppText variant="caption" color="secondaryText">
            {offer.hasTrial
              ? t("pro.firstMonthFree")
              : t(`pro.plans.${offer.plan}.hint`)}
          </AppText>
          {savingPercent?.gt(0) && (
            <Pill
              tone="success"
              label={t("pro.saving", { percent: formatPercent(savingPercent) })}
            />
          )}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 76,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  texts: { flex: 1, gap: 2 },
});
