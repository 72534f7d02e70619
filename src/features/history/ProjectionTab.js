import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Figure from "../../../components/Figure";
import Pill from "../../../components/Pill";
import Row from "../../../components/Row";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import {
  selectMonthlyProjection,
  selectProjectionError,
} from "../../redux/usageSelectors";
import CostNote from "./CostNote";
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

  const { method, months, total } = projection;

  return (
    <>
      <Card>
        <Row>
          <AppText variant="overline" color="secondaryText">
            {formatDateRange(total.firstDate, total.lastDate)}
          </AppText>
          <Pill label={t("common.estimate")} />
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
        <AppText variant="caption" color="secondaryText">
          {t(`history.methods.${method}`)}
        </AppText>
      </Card>
      <Card>
        <MonthChart meter={meter} months={months} />
      </Card>
      <MonthTable meter={meter} months={months} />
      <CostNote meter={meter} summary={total} />
    </>
  );
}
