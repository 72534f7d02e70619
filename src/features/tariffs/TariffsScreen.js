import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import CardHeader from "../../../components/CardHeader";
import MeterIcon from "../../../components/MeterIcon";
import Screen from "../../../components/Screen";
import { findTariff } from "../../domain/costs/validity";
import { parseLocalDate } from "../../domain/dates";
import { DEFAULT_PAYMENTS_PER_YEAR } from "../../domain/tariffs/prices";
import { useFormatters } from "../../hooks/useFormatters";
import {
  selectAdvancePayments,
  selectMeter,
  selectProperty,
  selectTariffs,
} from "../../redux/recordSelectors";
import { selectSettings } from "../../redux/settingsSlice";
import UnavailableMeterScreen from "../meters/UnavailableMeterScreen";
import DatedRecordList from "./DatedRecordList";
import { usePriceFormatters } from "./usePriceFormatters";

function MeterTariffs({ meter, navigation }) {
  const meterId = meter.id;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { listPriceTexts } = usePriceFormatters(meter);
  const settings = useSelector(selectSettings);
  const property = useSelector((state) =>
    selectProperty(state, meter.propertyId),
  );
  const tariffs = useSelector((state) => selectTariffs(state, meterId));
  const advancePayments = useSelector((state) =>
    selectAdvancePayments(state, meterId),
  );

  function describeTariff(tariff) {
    const [amount, ...details] = listPriceTexts(tariff);
    if (Number(tariff.standingChargeYear) > 0) {
      details.push(
        t("tariffs.standingCharge.detail", {
          amount: formatMoney(tariff.standingChargeYear, tariff.currency),
        }),
      );
    }
    return { amount, details };
  }

  function describeAdvancePayment({
    monthlyAmount,
    paymentsPerYear = DEFAULT_PAYMENTS_PER_YEAR,
    validFrom,
  }) {
    return {
      amount: formatMoney(
        monthlyAmount,
        findTariff(tariffs, parseLocalDate(validFrom))?.currency ??
          settings.currency,
      ),
      details: [t("tariffs.paymentsPerYear.detail", { paymentsPerYear })],
    };
  }

  return (
    <Screen title={t("tariffs.title")}>
      <Card>
        <CardHeader
          leading={<MeterIcon meter={meter} />}
          title={meter.name}
          subtitle={property?.name}
        />
      </Card>
      <DatedRecordList
        records={tariffs}
        textKey="tariffs.tariff"
        describeRecord={describeTariff}
        onAdd={() => navigation.navigate("TariffEditor", { meterId })}
        onEdit={(tariffId) =>
          navigation.navigate("TariffEditor", { meterId, tariffId })
        }
      />
      <DatedRecordList
        records={advancePayments}
        textKey="tariffs.advancePayment"
        describeRecord={describeAdvancePayment}
        onAdd={() => navigation.navigate("AdvancePaymentEditor", { meterId })}
        onEdit={(advancePaymentId) =>
          navigation.navigate("AdvancePaymentEditor", {
            meterId,
            advancePaymentId,
          })
        }
      />
    </Screen>
  );
}

export default function TariffsScreen({ navigation, route }) {
  const meter = useSelector((state) =>
    selectMeter(state, route.params.meterId),
  );
  if (!meter || meter.deletedAt)
    return <UnavailableMeterScreen meter={meter} />;

  return <MeterTariffs meter={meter} navigation={navigation} />;
}
