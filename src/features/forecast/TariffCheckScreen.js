import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Screen from "../../../components/Screen";
import { selectTariffCheckError } from "../../redux/forecastSelectors";
import { selectMeter } from "../../redux/recordSelectors";
import { selectTariffCurrency } from "../../redux/tariffSelectors";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import LockedState from "./LockedState";
import OfferCheck from "./OfferCheck";
import UnavailableState from "./UnavailableState";

export default function TariffCheckScreen({ route }) {
  const { meterId } = route.params;
  const { t } = useTranslation();
  const meter = useSelector((state) => selectMeter(state, meterId));
  const error = useSelector((state) => selectTariffCheckError(state, meterId));
  const currency = useSelector((state) => selectTariffCurrency(state, meterId));
  const title = t("forecast.check.title");

  if (error === "missingMeter")
    return <UnavailableMeterScreen meter={meter} title={title} />;
  // The key discards an offer whose currency is no longer that of the tariff.
  if (!error)
    return <OfferCheck key={currency} meter={meter} currency={currency} />;

  return (
    <Screen title={title}>
      {error === "locked" ? (
        <LockedState feature="tariffCheck" />
      ) : (
        <UnavailableState reason={error} meterId={meterId} />
      )}
    </Screen>
  );
}
