import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Bars from "../../../components/charts/Bars";
import { findMaxValue } from "../../../components/charts/chartScale";
import Figure from "../../../components/Figure";
import Row from "../../../components/Row";
import { useFormatters } from "../../hooks/useFormatters";
import {
  selectCurrentMonthEstimate,
  selectRecentMonths,
} from "../../redux/usageSelectors";
import { toUsageBar } from "../history/monthBars";
import { useCostFormatter } from "../history/useCostFormatter";

const MONTH_COUNT = 12;

/** The daily usage of the latest `interval`, this month's estimate and the last twelve months. */
export default function MeterCardUsage({ meter, interval }) {
  const { t } = useTranslation();
  const { formatMonth, formatQuantity, formatUnit, formatUsage } =
    useFormatters();
  const formatCost = useCostFormatter();
  const months = useSelector((state) => selectRecentMonths(state, meter.id));
  const estimate = useSelector((state) =>
    selectCurrentMonthEstimate(state, meter.id),
  );
  const bars = (months ?? []).map(toUsageBar);

  return (
    <Row>
      <View style={styles.figures}>
        <Figure
          value={formatUsage(interval.dailyUsage)}
          suffix={t("common.perDay", { quantity: formatUnit(meter.unit) })}
        />
        {estimate && (
          <AppText variant="caption" color="secondaryText">
            {t("home.monthEstimate", {
              month: formatMonth(estimate.month),
              amount: estimate.cost
                ? formatCost(estimate.cost)
                : formatQuantity(estimate.usage, meter.unit),
            })}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.chart}>
        <Bars
          bars={bars}
          slotCount={MONTH_COUNT}
          maxValue={findMaxValue(bars)}
          height={44}
          color={`${meter.type}Bar`}
          widthRatio={0.72}
          cornerRadius={3}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { flexShrink: 1 },
  chart: { flexGrow: 1, flexBasis: 72, maxWidth: 132, pointerEvents: "none" },
});
