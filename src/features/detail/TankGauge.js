import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import ProgressBar from "../../../components/ProgressBar";
import Row from "../../../components/Row";
import { toLocalDate } from "../../domain/dates";
import { useColors } from "../../hooks/useColors";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import { selectTankStatus } from "../../redux/usageSelectors";
import { spacing } from "../../theme/metrics";

/** The level of a tank that has a reading, with a mark where it counts as low. */
export default function TankGauge({ meter }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate, formatQuantity } = useFormatters();
  const now = useSelector(selectNow);
  const { level, capacity, fillRatio, lowFillRatio, isLow, runLowDate } =
    useSelector((state) => selectTankStatus(state, meter.id));
  const isProbablyLow = runLowDate !== null && runLowDate <= toLocalDate(now);
  const needsRefill = isLow || isProbablyLow;

  function getOutlook() {
    if (isLow) return t("detail.tank.low");
    if (isProbablyLow) return t("detail.tank.probablyLow");
    return (
      runLowDate &&
      t("detail.tank.runsLow", { date: formatDate(runLowDate, now) })
    );
  }

  return (
    <View style={styles.gauge}>
      <View>
        <ProgressBar
          ratio={fillRatio.toNumber()}
          color={needsRefill ? "warningBar" : "heatingOilBar"}
          trackColor="border"
          label={t("detail.tank.level")}
        />
        <View
          style={[
            styles.lowMark,
            {
              left: `${lowFillRatio.toNumber() * 100}%`,
              backgroundColor: colors.text,
            },
          ]}
        />
      </View>
      <Row style={styles.captions}>
        <AppText variant="captionStrong">
          {t("detail.tank.content", {
            level: formatQuantity(level, meter.unit),
            capacity: formatQuantity(capacity, meter.unit),
          })}
        </AppText>
        <AppText
          variant={needsRefill ? "captionStrong" : "caption"}
          color={needsRefill ? "warning" : "secondaryText"}
        >
          {getOutlook()}
        </AppText>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { gap: spacing.sm, paddingTop: spacing.xs },
  lowMark: {
    position: "absolute",
    top: -3,
    bottom: -3,
    width: 2,
    borderRadius: 1,
  },
  captions: { rowGap: 0 },
});
