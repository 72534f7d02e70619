import { useFormikContext } from "formik";

import {
  hasSupplyContract,
  isGasVolumeMeter,
} from "../../domain/meters/meterTypes";
import ContractFields from "./ContractFields";
import CounterFields from "./CounterFields";
import EstimateFields from "./EstimateFields";
import GasFactorFields from "./GasFactorFields";

/** The fields of MeterOptions that can have an error. */
export const OPTION_FIELD_NAMES = [
  "number",
  "calorificValue",
  "correctionFactor",
  "megajouleValue",
  "previousYearUsage",
  "anomalyThresholdPct",
  "noticeCount",
];

export default function MeterOptions({ savedMeter, hasReadings }) {
  const { values } = useFormikContext();

  return (
    <>
      <CounterFields hasReadings={hasReadings} />
      {isGasVolumeMeter(values) && (
        <GasFactorFields savedMeter={savedMeter} hasReadings={hasReadings} />
      )}
      <EstimateFields />
      {hasSupplyContract(values) && <ContractFields />}
    </>
  );
}
