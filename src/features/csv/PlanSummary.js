import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Figure from "../../../components/Figure";
import ValueRow from "../../../components/ValueRow";
import { useFormatters } from "../../hooks/useFormatters";
import ErrorReport from "./ErrorReport";

export default function PlanSummary({
  draft: { plan, errors, blankRowCount },
  title,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { readingCount, newMeterCount, existingCount } = plan;

  return (
    <>
      <Card tone="primary">
        <AppText variant="overline" color="secondaryText">
          {title}
        </AppText>
        <Figure
          variant="display"
          value={formatNumber(readingCount)}
          suffix={t("csv.review.newReadings", { count: readingCount })}
        />
        {Object.entries({ newMeterCount, existingCount, blankRowCount })
          .filter(([, count]) => count > 0)
          .map(([field, count]) => (
            <ValueRow
              key={field}
              label={t(`csv.review.${field}`)}
              value={formatNumber(count)}
            />
          ))}
      </Card>
      <ErrorReport errors={errors} planErrors={plan.errors} />
    </>
  );
}
