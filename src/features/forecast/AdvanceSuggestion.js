import { StyleSheet, View } from "react-native";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import Row from "../../../components/Row";
import { useFormatters } from "../../hooks/useFormatters";
import { getBalanceAppearance } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

export default function AdvanceSuggestion({ bill }) {
  const { formatMoney } = useFormatters();
  const { translateKey, formatAmount } = useBillTexts(bill);
  const {
    advances,
    amountPerRemainingPayment,
    balance,
    currency,
    suggestedAdvance,
  } = bill.forecast;
  const showsRemainingPayments =
    !bill.forecast.isTooEarly &&
    amountPerRemainingPayment !== null &&
    getBalanceAppearance(balance).kind !== "settled";

  function formatPayment(amount) {
    return amount.isInteger()
      ? formatAmount(amount)
      : formatMoney(amount, currency);
  }

  return (
    <Card tone="primary">
      <Row accessible>
        <View style={styles.titles}>
          <AppText variant="labelStrong">
            {translateKey(
              bill.status === "ready"
                ? "suggestion.title"
                : "suggestion.titleWithoutAdvance",
            )}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {bill.status === "ready"
              ? translateKey("suggestion.current", {
                  amount: formatPayment(advances.currentAmount),
                  paymentsPerYear: advances.paymentsPerYear,
                })
              : translateKey("suggestion.withoutAdvance")}
          </AppText>
        </View>
        <AppText variant="heading" color="primary">
          {formatAmount(suggestedAdvance)}
        </AppText>
      </Row>
      {showsRemainingPayments && (
        <>
          <Divider color="border" />
          <AppText variant="caption" color="secondaryText">
            {amountPerRemainingPayment.isZero()
              ? translateKey("suggestion.covered")
              : translateKey("suggestion.remaining", {
                  count: advances.remainingCount,
                  amount: formatPayment(amountPerRemainingPayment),
                })}
          </AppText>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: "55%" },
});
