import Pill from "../../../components/Pill";
import { getBalanceAppearance } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

export default function BillPill({ bill }) {
  const { translateKey, formatBalance, formatCost } = useBillTexts(bill);
  const { status, forecast } = bill;

  if (status === "ready") {
    return (
      <Pill
        tone={getBalanceAppearance(forecast.balance).tone}
        label={formatBalance(forecast.balance)}
      />
    );
  }
  if (status === "noAdvance") {
    return (
      <Pill
        label={translateKey("pill.noAdvance", {
          cost: formatCost(forecast.cost.expected),
        })}
      />
    );
  }
  if (status === "locked")
    return (
      <Pill
        tone="primary"
        icon="lock-outline"
        label={translateKey("pill.locked")}
      />
    );
  return <Pill label={translateKey(`pill.${status}`)} />;
}
