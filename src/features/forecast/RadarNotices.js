import { useNavigation } from "@react-navigation/native";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import { isTank } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { useBillTexts } from "./useBillTexts";

function RadarNotice({ bill, name, values, routeName, ...noticeProps }) {
  const navigation = useNavigation();
  const { translateKey } = useBillTexts(bill);

  return (
    <Notice
      title={translateKey(`states.${name}.title`, values)}
      message={translateKey(`states.${name}.message`, values)}
      {...noticeProps}
    >
      {routeName && (
        <Button
          isCompact
          variant="text"
          label={translateKey(`states.${name}.action`)}
          onPress={() =>
            navigation.navigate(routeName, { meterId: bill.meter.id })
          }
        />
      )}
    </Notice>
  );
}

/** Says what the forecast lacks or assumes, each time with the step that improves it. */
export default function RadarNotices({ bill }) {
  const { formatDate } = useFormatters();
  const { meter, status, forecast } = bill;
  const { advances, summary } = forecast;
  const isAllocator = meter.type === "heatCostAllocator";

  return (
    <>
      {status === "ready" && advances.isIncomplete && (
        <RadarNotice
          bill={bill}
          name="lateAdvance"
          values={{ date: formatDate(advances.groups[0].firstDate) }}
          routeName="Tariffs"
          tone="warning"
        />
      )}
      {forecast.isReadingStale && (
        <RadarNotice
          bill={bill}
          name="staleReading"
          values={{ count: forecast.daysSinceReading }}
          routeName="AddReading"
          tone="warning"
          icon="clock-outline"
        />
      )}
      {forecast.isTooEarly && (
        <RadarNotice
          bill={bill}
          name={status === "ready" ? "tooEarly" : "roughEstimate"}
          tone="neutral"
          icon="timer-sand"
        />
      )}
      {status === "noTariff" && (
        <RadarNotice
          bill={bill}
          name={isAllocator ? "noAllocatorPrice" : "noTariff"}
          routeName="TariffEditor"
        />
      )}
      {status === "noGasFactors" && (
        <RadarNotice bill={bill} name="noGasFactors" routeName="MeterEditor" />
      )}
      {status === "mixedCurrencies" && (
        <RadarNotice
          bill={bill}
          name="mixedCurrencies"
          routeName="Tariffs"
          tone="warning"
        />
      )}
      {status === "noAdvance" && !isTank(meter) && (
        <RadarNotice
          bill={bill}
          name="noAdvance"
          routeName="AdvancePaymentEditor"
        />
      )}
      {summary.cost?.isPriceAssumed && (
        <RadarNotice
          bill={bill}
          name="assumedPrice"
          values={{
            date: formatDate(summary.cost.segments[0].tariff.validFrom),
          }}
          routeName="Tariffs"
          tone="neutral"
        />
      )}
    </>
  );
}
