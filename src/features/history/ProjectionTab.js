import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Figure from "../../../components/Figure";
import Row from "../../../components/Row";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import {
  selectMonthlyProjection,
  selectProjectionError,
} from "../../redux/usageSelectors";
import EstimatePill from "../forecast/EstimatePill";
import CostNote from "./CostNote";
import EstimateNote from "./EstimateNote";
import MissingReadingsCard from "./MissingReadingsCard";
import MonthChart from "./MonthChart";
import MonthTable from "./MonthTable";
import { useCostFormatter } from "./useCostFormatter";
import { useMonthTexts } from "./useMonthTexts";

export default function ProjectionTab({ meter }) {
  const { t } = useTranslation();
  const { formatDateRange, formatUsage } = useFormatters();
  const formatCost = useCostFormatter();
  const { formatUsageSuffix } = useMonthTexts(meter);
  const error = useSelector((state) => selectProjectionError(state, meter.id));
  const projection = useSelector((state) =>
    selectMonthlyProjection(state, meter.id),
  );

  if (error) return <MissingReadingsCard meter={meter} reason={error} />;

  const { basis, isTooEarly, months, total } = projection;

  return (
    <>
      <Card>
        <Row>
          <AppText variant="overline" color="secondaryText">
            {formatDateRange(total.firstDate, total.lastDate)}
          </AppText>
          <EstimatePill isRough={isTooEarly} />
        </Row>
        <Figure
          value={formatUsage(total.usage)}
          suffix={formatUsageSuffix(total)}
        />
        {total.cost && (
          <ValueRow
            label={t("history.billingYearTotal")}
            value={formatCost(total.cost)}
            isStrong
          />
        )}
        <EstimateNote meter={meter} basis={basis} />
      </Card>
      <Card>
        <MonthChart meter={meter} months={months} />
      </Card>
      <MonthTable meter={meter} months={months} />
      <CostNote meter={meter} summary={total} />
    </>
  );
}
