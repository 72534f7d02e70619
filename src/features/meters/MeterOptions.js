import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";

import FormSection from "../../../components/forms/FormSection";
import { getMeterKind } from "../../domain/meters/meterInput";
import {
  hasSupplyContract,
  isGasVolumeMeter,
} from "../../domain/meters/meterTypes";
import ContractFields from "./ContractFields";
import CounterFields from "./CounterFields";
import EstimateFields from "./EstimateFields";
import GasFactorChangeFields from "./GasFactorChangeFields";
import GasFactorFields from "./GasFactorFields";
import PreviousGasFactorFields from "./PreviousGasFactorFields";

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

export default function MeterOptions({ hasReadings }) {
  const { t } = useTranslation();
  const meter = getMeterKind(useFormikContext().values);

  return (
    <>
      <CounterFields hasReadings={hasReadings} />
      {isGasVolumeMeter(meter) && (
        <>
          <FormSection title={t("meters.sections.gas")}>
            <GasFactorFields />
            {hasReadings && <GasFactorChangeFields />}
          </FormSection>
          <PreviousGasFactorFields />
        </>
      )}
      <EstimateFields />
      {hasSupplyContract(meter) && <ContractFields />}
    </>
  );
}
