import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import { suggestComparisonDates } from "../../domain/forecast/comparisonDates";
import {
  selectDateRangeComparison,
  selectUsageModel,
} from "../../redux/usageSelectors";
import ComparisonResult from "./ComparisonResult";
import DateRangeFields from "./DateRangeFields";

export default function DateRangeComparison({ meter }) {
  const { t } = useTranslation();
  const model = useSelector((state) => selectUsageModel(state, meter.id));
  const [dates, setDates] = useState(() =>
    suggestComparisonDates(model.timeline.range.endMs),
  );
  const comparison = useSelector((state) =>
    selectDateRangeComparison(state, meter.id, dates.current, dates.previous),
  );

  return (
    <>
      <Card>
        <DateRangeFields
          title={t("history.compare.periodA")}
          dates={dates.current}
          onChange={(current) => setDates({ ...dates, current })}
        />
        <DateRangeFields
          title={t("history.compare.periodB")}
          dates={dates.previous}
          onChange={(previous) => setDates({ ...dates, previous })}
        />
      </Card>
      <Card>
        <ComparisonResult meter={meter} comparison={comparison} isDaily />
      </Card>
    </>
  );
}
