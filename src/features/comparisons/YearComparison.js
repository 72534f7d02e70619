import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import {
  selectMeasuredYears,
  selectYearComparison,
} from "../../redux/usageSelectors";
import YearPager from "../history/YearPager";
import ComparisonResult from "./ComparisonResult";

export default function YearComparison({ meter }) {
  const { t } = useTranslation();
  const years = useSelector((state) => selectMeasuredYears(state, meter.id));
  const [selectedYear, setSelectedYear] = useState(null);
  const year = years.includes(selectedYear) ? selectedYear : years[0];
  const comparison = useSelector((state) =>
    selectYearComparison(state, meter.id, year),
  );

  return (
    <Card>
      <YearPager
        title={t("history.compare.yearTitle", { year, previousYear: year - 1 })}
        pageIndex={years.indexOf(year)}
        pageCount={years.length}
        onChange={(pageIndex) => setSelectedYear(years[pageIndex])}
      />
      <Divider />
      <ComparisonResult meter={meter} comparison={comparison} />
      {comparison.isPartialYear && comparison.difference && (
        <AppText variant="caption" color="secondaryText">
          {t("history.compare.partialYear")}
        </AppText>
      )}
    </Card>
  );
}
