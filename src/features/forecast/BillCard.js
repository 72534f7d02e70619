import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import Divider from "../../../components/Divider";
import Icon from "../../../components/Icon";
import MeterIcon from "../../../components/MeterIcon";
import Touchable from "../../../components/Touchable";
import { useFormatters } from "../../hooks/useFormatters";
import { selectBill } from "../../redux/forecastSelectors";
import { spacing } from "../../theme/metrics";
import BillPill from "./BillPill";
import { useBillTexts } from "./useBillTexts";

function ForecastSummary({ bill }) {
  const { formatDate, formatQuantity } = useFormatters();
  const { translateKey, formatAmount, formatCost } = useBillTexts(bill);
  const {
    advances,
    cost,
    daysSinceReading,
    isReadingStale,
    isTooEarly,
    summary,
  } = bill.forecast;

  function getWarning() {
    if (bill.status === "ready" && advances.isIncomplete)
      return translateKey("states.lateAdvance.title", {
        date: formatDate(advances.groups[0].firstDate),
      });
    if (isReadingStale)
      return translateKey("states.staleReading.title", {
        count: daysSinceReading,
      });
    return isTooEarly ? translateKey("states.roughEstimate.title") : null;
  }

  const warning = getWarning();

  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {cost
            ? translateKey(`bills.summary.${bill.status}`, {
                cost: formatCost(cost.expected),
                advances: formatAmount(advances.total),
              })
            : translateKey("bills.summary.usage", {
                quantity: formatQuantity(summary.usage, bill.meter.unit),
              })}
        </AppText>
        {warning && (
          <AppText variant="captionStrong" color="warning">
            {warning}
          </AppText>
        )}
      </View>
      <Icon name="chevron-right" />
    </View>
  );
}

export default function BillCard({ meterId }) {
  const navigation = useNavigation();
  const bill = useSelector((state) => selectBill(state, meterId));
  const { formatPeriod } = useBillTexts(bill);
  const { meter, forecast } = bill;
  if (!meter) return null;

  return (
    <Touchable onPress={() => navigation.navigate("BillingRadar", { meterId })}>
      <Card style={styles.card}>
        <CardHeader
          leading={<MeterIcon meter={meter} />}
          title={meter.name}
          subtitle={forecast && formatPeriod()}
          trailing={<BillPill bill={bill} />}
        />
        {forecast && (
          <>
            <Divider />
            <ForecastSummary bill={bill} />
          </>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
});
