import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import ListGroup from "../../../components/ListGroup";
import Row from "../../../components/Row";
import { useFormatters } from "../../hooks/useFormatters";
import { spacing } from "../../theme/metrics";
import { useCostFormatter } from "./useCostFormatter";
import { useMonthTexts } from "./useMonthTexts";

export default function MonthTable({ meter, months }) {
  const { formatDateRange, formatMonthYear, formatQuantity } = useFormatters();
  const formatCost = useCostFormatter();
  const { describeMonth, formatMeasuredShare } = useMonthTexts(meter);

  return (
    <ListGroup>
      {months.map((month) => (
        <Row
          key={month.month}
          accessible
          aria-label={describeMonth(month)}
          style={styles.row}
        >
          <View style={styles.month}>
            <AppText variant="labelStrong">
              {month.isPartial
                ? formatDateRange(month.firstDate, month.lastDate)
                : formatMonthYear(month.month)}
            </AppText>
            <AppText variant="caption" color="secondaryText">
              {formatMeasuredShare(month)}
            </AppText>
          </View>
          <View style={styles.values}>
            <AppText variant="labelStrong" isTabular>
              {formatQuantity(month.usage, meter.unit)}
            </AppText>
            {month.cost && (
              <AppText variant="caption" color="secondaryText" isTabular>
                {formatCost(month.cost)}
              </AppText>
            )}
          </View>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  month: { flexGrow: 1, flexBasis: "55%" },
  values: { marginLeft: "auto", alignItems: "flex-end" },
});
