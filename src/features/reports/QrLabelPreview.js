import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import { buildMeterLink } from "../../domain/links/meterLink";
import { QR_ERROR_CORRECTION_LEVEL } from "../../domain/reports/qrCode";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";
import { describeMeterNumber } from "./documents/meterTexts";

export default function QrLabelPreview({ meter, property, isLarge }) {
  const { t } = useTranslation();
  const colors = useColors();
  const details = [
    property?.name,
    describeMeterNumber(meter.number, { t }),
  ].filter(Boolean);

  return (
    <Card style={isLarge ? styles.large : styles.compact}>
      <View
        accessible
        role="img"
        aria-label={t("reports.label.qrCode", { name: meter.name })}
        style={[styles.code, { backgroundColor: colors.printBackground }]}
      >
        <QRCode
          value={buildMeterLink(meter.qrToken)}
          ecl={QR_ERROR_CORRECTION_LEVEL}
          size={isLarge ? 185 : 74}
          color={colors.printText}
          backgroundColor={colors.printBackground}
        />
      </View>
      <View style={styles.texts}>
        <AppText
          variant={isLarge ? "heading" : "subheading"}
          isCentered={isLarge}
        >
          {meter.name}
        </AppText>
        <AppText variant="label" color="secondaryText" isCentered={isLarge}>
          {details.join("\n")}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  large: { alignItems: "center", paddingVertical: spacing.xl },
  compact: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: spacing.sm,
  },
  code: { padding: spacing.md, borderRadius: radii.sm },
  texts: { flexShrink: 1, gap: spacing.xs },
});
