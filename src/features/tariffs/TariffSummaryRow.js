import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListRow from "../../../components/ListRow";
import { useFormatters } from "../../hooks/useFormatters";
import {
  selectCurrentAdvancePayment,
  selectCurrentTariff,
  selectTariffCurrency,
} from "../../redux/tariffSelectors";
import { usePriceFormatters } from "./usePriceFormatters";

/** Shows the current prices and advance of `meter`, and opens its tariffs. */
export default function TariffSummaryRow({ meter, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { listPriceTexts } = usePriceFormatters(meter);
  const tariff = useSelector((state) => selectCurrentTariff(state, meter.id));
  const advancePayment = useSelector((state) =>
    selectCurrentAdvancePayment(state, meter.id),
  );
  const currency = useSelector((state) =>
    selectTariffCurrency(state, meter.id),
  );

  const priceTexts = tariff
    ? listPriceTexts(tariff)
    : [t("tariffs.summary.noTariff")];
  const advanceText = advancePayment
    ? t("tariffs.summary.advance", {
        amount: formatMoney(advancePayment.monthlyAmount, currency),
      })
    : t("tariffs.summary.noAdvance");

  return (
    <ListRow
      icon="tag-outline"
      title={t("tariffs.title")}
      subtitle={[...priceTexts, advanceText].join(" · ")}
      onPress={() => navigation.navigate("Tariffs", { meterId: meter.id })}
      {...rowProps}
    />
  );
}
