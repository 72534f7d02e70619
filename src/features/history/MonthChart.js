import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import BarChart from "../../../components/charts/BarChart";
import Figure from "../../../components/Figure";
import Row from "../../../components/Row";
import { useServices } from "../../context/ServicesContext";
import { getMonthIndex, toMonthKey } from "../../domain/usage/months";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";
import ChartLegend from "./ChartLegend";
import { toCostBar, toUsageBar } from "./monthBars";
import { useCostFormatter } from "./useCostFormatter";
import { useMonthTexts } from "./useMonthTexts";

// With more bars, a label has room for the month's initial only.
const MAX_NAMED_MONTH_COUNT = 5;

/** The monthly bars, under the figures of the selected month. `metric` is "usage" or "cost". */
export default function MonthChart({ meter, months, metric = "usage" }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatDatePattern, formatMonthYear, formatUsage } = useFormatters();
  const formatCost = useCostFormatter();
  const { describeMonth, formatMonthDetail, formatUsageSuffix } =
    useMonthTexts(meter);
  const currentMonthKey = toMonthKey(getMonthIndex(useSelector(selectNow)));
  const [selectedKey, setSelectedKey] = useState(currentMonthKey);

  const selectedMonth =
    months.find(({ month }) => month === selectedKey) ?? months.at(-1);
  const monthName = formatMonthYear(selectedMonth.month);
  const color = `${meter.type}Bar`;
  const labelPattern = months.length > MAX_NAMED_MONTH_COUNT ? "LLLLL" : "LLL";
  const bars = months.map((month) => ({
    ...(metric === "cost" ? toCostBar(meter, month) : toUsageBar(month)),
    label: formatDatePattern(month.month, labelPattern),
    description: describeMonth(month),
  }));

  function handleSelect(key) {
    if (key === selectedMonth.month) return;
    haptics.notifySelection();
    setSelectedKey(key);
  }

  return (
    <>
      <View accessible aria-live="polite">
        <AppText variant="overline" color="secondaryText">
          {selectedMonth.isEstimated
            ? t("history.estimatedMonth", { month: monthName })
            : monthName}
        </AppText>
        <Row style={styles.figures}>
          <Figure
            value={formatUsage(selectedMonth.usage)}
            suffix={formatUsageSuffix(selectedMonth)}
          />
          {selectedMonth.cost && (
            <AppText variant="subheading">
              {formatCost(selectedMonth.cost)}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {formatMonthDetail(selectedMonth)}
        </AppText>
      </View>
      <BarChart
        bars={bars}
        color={color}
        selectedKey={selectedMonth.month}
        animationKey={`${metric}-${months[0].month}`}
        onSelect={handleSelect}
      />
      <ChartLegend bars={bars} color={color} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: "baseline", rowGap: 0 },
});
