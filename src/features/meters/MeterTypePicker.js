import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";

import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import MeterIcon from "../../../components/MeterIcon";
import Touchable from "../../../components/Touchable";
import { METER_TYPES } from "../../domain/meters/meterTypes";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";
import { changeType } from "./meterFormValues";

const MIN_THREE_COLUMN_WIDTH = 320;

export default function MeterTypePicker() {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const { values, setValues } = useFormikContext();
  const flexBasis = width / fontScale >= MIN_THREE_COLUMN_WIDTH ? "30%" : "45%";

  return (
    <View role="radiogroup" aria-label={t("meters.type")} style={styles.grid}>
      {METER_TYPES.map((type) => {
        const isSelected = type === values.type;
        return (
          <Touchable
            key={type}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`common.meterTypes.${type}`)}
            onPress={() => setValues(changeType(values, type, t))}
            style={[
              styles.tile,
              isSelected && styles.selectedTile,
              {
                flexBasis,
                backgroundColor: colors.surface,
                borderColor: isSelected ? colors.primary : colors.border,
              },
            ]}
          >
            <MeterIcon meter={{ type }} />
            <AppText
              variant="captionStrong"
              isCentered
              maxFontSizeMultiplier={1.6}
            >
              {t(`meters.typeTiles.${type}`)}
            </AppText>
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check-circle" size={18} color="primary" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  selectedTile: {
    borderWidth: 2,
    paddingHorizontal: spacing.xs - 1,
    paddingVertical: spacing.md - 1,
  },
  checkMark: { position: "absolute", top: spacing.xs, right: spacing.xs },
});
