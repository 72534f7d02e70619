import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import Divider from "../../../components/Divider";
import SegmentedControl from "../../../components/SegmentedControl";
import { useFormatters } from "../../hooks/useFormatters";
import { selectHistoryPage } from "../../redux/usageSelectors";
import CostNote from "./CostNote";
import EstimateNote from "./EstimateNote";
import MissingReadingsCard from "./MissingReadingsCard";
import MonthChart from "./MonthChart";
import { useCostFormatter } from "./useCostFormatter";
import YearPager from "./YearPager";

export default function HistoryTab({ meter }) {
  const { t } = useTranslation();
  const { formatDatePattern, formatQuantity } = useFormatters();
  const formatCost = useCostFormatter();
  const [pageIndex, setPageIndex] = useState(0);
  const [metric, setMetric] = useState("usage");
  const page = useSelector((state) =>
    selectHistoryPage(state, meter.id, pageIndex),
  );

  if (!page) return <MissingReadingsCard meter={meter} />;

  const { basis, months, total } = page;
  const start = formatDatePattern(total.firstDate, "MMM yyyy");
  const end = formatDatePattern(total.lastDate, "MMM yyyy");
  const totalUsage = formatQuantity(total.usage, meter.unit);

  return (
    <>
      <Card>
        <MonthChart
          meter={meter}
          months={months}
          metric={total.cost ? metric : "usage"}
        />
        {total.cost && (
          <SegmentedControl
            label={t("history.metric")}
            options={[
              {
                value: "usage",
                label: meter.isFeedIn
                  ? t("history.feedIn")
                  : t("history.usage"),
              },
              {
                value: "cost",
                label: meter.isFeedIn
                  ? t("history.earnings")
                  : t("history.cost"),
              },
            ]}
            value={metric}
            onChange={setMetric}
          />
        )}
        <Divider />
        <YearPager
          title={start === end ? start : t("common.range", { start, end })}
          subtitle={
            total.cost
              ? `${totalUsage} · ${formatCost(total.cost)}`
              : totalUsage
          }
          detail={
            total.isEstimated &&
            t("history.estimatedPart", {
              quantity: formatQuantity(total.estimatedUsage, meter.unit),
            })
          }
          pageIndex={page.pageIndex}
          pageCount={page.pageCount}
          onChange={setPageIndex}
        />
        {total.isEstimated && (
          <>
            <Divider />
            <EstimateNote meter={meter} basis={basis} />
          </>
        )}
      </Card>
      <CostNote meter={meter} summary={total} />
    </>
  );
}
