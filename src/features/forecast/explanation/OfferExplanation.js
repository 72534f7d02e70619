import { useSelector } from "react-redux";

import { selectProjectionBasis } from "../../../redux/forecastSelectors";
import { explainGasEnergy, listChargeLines } from "./chargeLines";
import ExplanationSteps from "./ExplanationSteps";
import { listUsageSteps } from "./usageSteps";
import { useFormulaFormatters } from "./useFormulaFormatters";

function listYearlyCostLines(
  meter,
  { charges, standingCharge, total, currency },
  formatters,
) {
  const { translateKey, formatMoney } = formatters;
  const lines = [
    ...listChargeLines({ meter, charges, currency }, formatters),
    {
      label: translateKey("charges.standing"),
      result: formatMoney(standingCharge, currency),
    },
  ];
  const formula = lines.map(({ result }) => result).join(" + ");
  return [
    ...lines,
    {
      label: translateKey("offer.yearlyCost"),
      formula,
      result: formatMoney(total, currency),
    },
  ];
}

function explainOffer(meter, { offerCost, bonus, firstYear }, formatters) {
  const { translateKey, formatMoney } = formatters;
  const { currency, total } = offerCost;

  return {
    title: translateKey("offer.title"),
    lines: [
      ...listYearlyCostLines(meter, offerCost, formatters),
      {
        label: translateKey("offer.firstYear"),
        formula: `${formatMoney(total, currency)} − ${formatMoney(bonus, currency)}`,
        result: formatMoney(firstYear.cost, currency),
      },
    ],
  };
}

export default function OfferExplanation({ basis, evaluation }) {
  const { meter, gasFactors, quantities, current } = basis;
  const formatters = useFormulaFormatters(meter);
  const { translateKey } = formatters;
  const projectionBasis = useSelector((state) =>
    selectProjectionBasis(state, meter.id),
  );
  const steps = [
    ...listUsageSteps(projectionBasis, formatters),
    gasFactors && {
      title: translateKey("offer.energyTitle"),
      lines: [explainGasEnergy(quantities, gasFactors, formatters)],
    },
    current && {
      title: translateKey("offer.currentTitle"),
      note: translateKey("offer.currentNote"),
      lines: listYearlyCostLines(meter, current, formatters),
    },
    explainOffer(meter, evaluation, formatters),
  ];

  return <ExplanationSteps steps={steps.filter(Boolean)} />;
}
