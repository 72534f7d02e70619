import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import { supportsTariffCheck } from "../../domain/forecast/tariffCheck";
import { useFormatters } from "../../hooks/useFormatters";
import { selectNow } from "../../redux/appSlice";

export default function RadarLinks({ bill: { meter, forecast } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const now = useSelector(selectNow);
  const routeParams = { meterId: meter.id };

  return (
    <ListGroup>
      {supportsTariffCheck(meter) && (
        <ListRow
          icon="swap-horizontal"
          title={t("forecast.radar.checkTariff")}
          onPress={() => navigation.navigate("TariffCheck", routeParams)}
        />
      )}
      <ListRow
        icon="tag-outline"
        title={t("tariffs.title")}
        onPress={() => navigation.navigate("Tariffs", routeParams)}
      />
      <ListRow
        icon="calendar-start"
        title={t("meters.billingStart.label")}
        value={formatDate(forecast.period.firstDate, now)}
        onPress={() => navigation.navigate("MeterEditor", routeParams)}
      />
    </ListGroup>
  );
}
