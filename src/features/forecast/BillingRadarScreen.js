import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Screen from "../../../components/Screen";
import { supportsTariffCheck } from "../../domain/forecast/tariffCheck";
import { selectBill } from "../../redux/forecastSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import AdvanceSuggestion from "./AdvanceSuggestion";
import BillExplanation from "./explanation/BillExplanation";
import LockedState from "./LockedState";
import RadarFiguresCard from "./RadarFiguresCard";
import RadarNotices from "./RadarNotices";
import RadarSummaryCard from "./RadarSummaryCard";
import UnavailableState from "./UnavailableState";

function RadarContent({ bill }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { meter, status, forecast } = bill;
  const meterId = meter.id;

  if (status === "locked") return <LockedState feature="radar" />;
  if (!forecast) return <UnavailableState reason={status} meterId={meterId} />;

  return (
    <>
      <RadarSummaryCard bill={bill} />
      <RadarNotices bill={bill} />
      <RadarFiguresCard bill={bill} />
      {forecast.cost && <AdvanceSuggestion bill={bill} />}
      <BillExplanation bill={bill} />
      <ListGroup>
        {supportsTariffCheck(meter) && (
          <ListRow
            icon="swap-horizontal"
            title={t("forecast.radar.checkTariff")}
            onPress={() => navigation.navigate("TariffCheck", { meterId })}
          />
        )}
        <ListRow
          icon="cash-multiple"
          title={t("tariffs.title")}
          onPress={() => navigation.navigate("Tariffs", { meterId })}
        />
      </ListGroup>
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
