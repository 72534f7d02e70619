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
  const { translate, formatMoney } = formatters;
  const lines = [
    ...listChargeLines({ meter, charges, currency }, formatters),
    {
      label: translate("charges.standing"),
      result: formatMoney(standingCharge, currency),
    },
  ];
  const formula = lines.map(({ result }) => result).join(" + ");
  return [
    ...lines,
    {
      label: translate("offer.yearlyCost"),
      formula,
      result: formatMoney(total, currency),
    },
  ];
}

function explainOffer(meter, { offerCost, bonus, firstYear }, formatters) {
  const { translate, formatMoney } = formatters;
  const { currency, total } = offerCost;

  return {
    title: translate("offer.title"),
    lines: [
      ...listYearlyCostLines(meter, offerCost, formatters),
      {
        label: translate("offer.firstYear"),
        formula: `${formatMoney(total, currency)} − ${formatMoney(bonus, currency)}`,
        result: formatMoney(firstYear.cost, currency),
      },
    ],
  };
}

export default function OfferExplanation({ basis, evaluation }) {
  const { meter, gasFactors, quantities, current } = basis;
  const formatters = useFormulaFormatters(meter);
  const { translate } = formatters;
  const projectionBasis = useSelector((state) =>
    selectProjectionBasis(state, meter.id),
  );
  const steps = [
    ...listUsageSteps(projectionBasis, formatters),
    gasFactors && {
      title: translate("offer.energyTitle"),
      lines: [explainGasEnergy(quantities, gasFactors, formatters)],
    },
    current && {
      title: translate("offer.currentTitle"),
      note: translate("offer.currentNote"),
      lines: listYearlyCostLines(meter, current, formatters),
    },
    explainOffer(meter, evaluation, formatters),
  ];

  return <ExplanationSteps steps={steps.filter(Boolean)} />;
}
