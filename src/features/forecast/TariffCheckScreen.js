import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Screen from "../../../components/Screen";
import { selectTariffCheckError } from "../../redux/forecastSelectors";
import { selectMeter } from "../../redux/recordSelectors";
import { selectTariffCurrency } from "../../redux/tariffSelectors";
import UnavailableMeter from "../readings/UnavailableMeter";
import LockedState from "./LockedState";
import OfferCheck from "./OfferCheck";
import UnavailableState from "./UnavailableState";

function ErrorState({ error, meter }) {
  if (error === "missingMeter") return <UnavailableMeter meter={meter} />;
  if (error === "locked") return <LockedState feature="tariffCheck" />;
  return <UnavailableState reason={error} meterId={meter.id} />;
}

export default function TariffCheckScreen({ route }) {
  const { meterId } = route.params;
  const { t } = useTranslation();
  const meter = useSelector((state) => selectMeter(state, meterId));
  const error = useSelector((state) => selectTariffCheckError(state, meterId));
  const currency = useSelector((state) => selectTariffCurrency(state, meterId));

  // The key discards an offer whose currency is no longer that of the tariff.
  if (!error)
    return <OfferCheck key={currency} meter={meter} currency={currency} />;

  return (
    <Screen title={t("forecast.check.title")}>
      <ErrorState error={error} meter={meter} />
    </Screen>
  );
}
