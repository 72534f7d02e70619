import { useSelector } from "react-redux";

import { selectProjectionBasis } from "../../../redux/forecastSelectors";
import { explainBalance, explainSuggestion } from "./advanceSteps";
import { explainCost, explainRange } from "./costSteps";
import ExplanationSteps from "./ExplanationSteps";
import { listUsageSteps } from "./usageSteps";
import { useFormulaFormatters } from "./useFormulaFormatters";

export default function BillExplanation({ bill }) {
  const { meter, status, forecast } = bill;
  const formatters = useFormulaFormatters(meter);
  const projectionBasis = useSelector((state) =>
    selectProjectionBasis(state, meter.id),
  );
  const steps = [
    ...listUsageSteps(projectionBasis, formatters),
    forecast.cost && explainCost(bill, formatters),
    explainRange(bill, formatters),
    status === "ready" && explainBalance(bill, formatters),
    forecast.cost && explainSuggestion(bill, formatters),
  ];

  return <ExplanationSteps steps={steps.filter(Boolean)} />;
}
