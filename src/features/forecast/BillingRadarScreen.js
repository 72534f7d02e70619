import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import EstimateDisclaimer from "../../../components/EstimateDisclaimer";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Screen from "../../../components/Screen";
import { supportsTariffCheck } from "../../domain/forecast/tariffCheck";
import { selectBill } from "../../redux/forecastSelectors";
import UnavailableMeter from "../readings/UnavailableMeter";
import AdvanceSuggestion from "./AdvanceSuggestion";
import BillExplanation from "./explanation/BillExplanation";
import LockedState from "./LockedState";
import RadarFiguresCard from "./RadarFiguresCard";
import RadarNotices from "./RadarNotices";
import RadarSummaryCard from "./RadarSummaryCard";
import UnavailableState from "./UnavailableState";

function RadarContent({ meterId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bill = useSelector((state) => selectBill(state, meterId));
  const { meter, status, forecast } = bill;

  if (!meter || meter.deletedAt) return <UnavailableMeter meter={meter} />;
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

  return (
    <Screen title={t("forecast.radar.title")}>
      <RadarContent meterId={route.params.meterId} />
    </Screen>
  );
}
