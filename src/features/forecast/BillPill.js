import Pill from "../../../components/Pill";
import { getBalanceAppearance } from "./moneyDisplay";
import { useBillTexts } from "./useBillTexts";

export default function BillPill({ bill }) {
  const { translate, formatBalance } = useBillTexts(bill);
  const { status, forecast } = bill;

  if (status === "ready") {
    return (
      <Pill
        tone={getBalanceAppearance(forecast.balance).tone}
        label={formatBalance(forecast.balance)}
      />
    );
  }
  if (status === "locked")
    return (
      <Pill
        tone="primary"
        icon="lock-outline"
        label={translate("pill.locked")}
      />
    );
  return <Pill label={translate(`pill.${status}`)} />;
}
