import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import Screen from "../../../components/Screen";
import { selectBill } from "../../redux/forecastSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import AdvanceSuggestion from "./AdvanceSuggestion";
import BillExplanation from "./explanation/BillExplanation";
import LockedState from "./LockedState";
import RadarFiguresCard from "./RadarFiguresCard";
import RadarLinks from "./RadarLinks";
import RadarNotices from "./RadarNotices";
import RadarSummaryCard from "./RadarSummaryCard";
import UnavailableState from "./UnavailableState";

function RadarContent({ bill }) {
  const { meter, status, forecast } = bill;

  if (status === "locked") return <LockedState feature="radar" />;
  if (!forecast) return <UnavailableState reason={status} meterId={meter.id} />;

  return (
    <>
      <RadarSummaryCard bill={bill} />
      <RadarNotices bill={bill} />
      <RadarFiguresCard bill={bill} />
      {forecast.cost && <AdvanceSuggestion bill={bill} />}
      <BillExplanation bill={bill} />
      <RadarLinks bill={bill} />
      <EstimateDisclaimer />
    </>
  );
}

export default function BillingRadarScreen({ route }) {
  const { t } = useTranslation();
  const bill = useSelector((state) => selectBill(state, route.params.meterId));
  const { meter } = bill;
  const title = t("forecast.radar.title");

  if (!meter || meter.deletedAt)
    return <UnavailableMeterScreen meter={meter} title={title} />;

  return (
    <Screen title={title}>
      <RadarContent bill={bill} />
    </Screen>
  );
}
