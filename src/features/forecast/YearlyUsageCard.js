import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import ValueRow from "../../../components/ValueRow";
import { getPricedUnit } from "../../domain/meters/meterTypes";
import { useFormatters } from "../../hooks/useFormatters";
import { selectProjectionBasis } from "../../redux/forecastSelectors";
import { usePriceFormatters } from "../tariffs/usePriceFormatters";
import EstimatePill from "./EstimatePill";

/** What an offer is compared with: the user's yearly usage and its cost today. */
export default function YearlyUsageCard({
  basis: { meter, quantities, current },
}) {
  const { t } = useTranslation();
  const { formatMoney, formatQuantity, formatWholeMoney } = useFormatters();
  const { formatPrice } = usePriceFormatters(meter);
  const { method, isTooEarly } = useSelector((state) =>
    selectProjectionBasis(state, meter.id),
  );

  return (
    <Card>
      <CardHeader
        leading={<MeterIcon meter={meter} />}
        title={meter.name}
        trailing={<EstimatePill isRough={isTooEarly} />}
      />
      <ValueRow
        label={t("forecast.check.yearlyUsage")}
        value={formatQuantity(
          quantities.energy ?? quantities.usage,
          getPricedUnit(meter),
        )}
        detail={t(`forecast.method.${method}`)}
      />
      {current && (
        <ValueRow
          label={t("forecast.check.currentTariff")}
          value={t("forecast.check.perYear", {
            amount: formatWholeMoney(current.total, current.currency),
          })}
          detail={t("forecast.check.currentPrices", {
            prices: current.charges
              .map(({ price }) => formatPrice(price, current.currency))
              .join(", "),
            standingCharge: formatMoney(
              current.standingCharge,
              current.currency,
            ),
          })}
        />
      )}
    </Card>
  );
}
