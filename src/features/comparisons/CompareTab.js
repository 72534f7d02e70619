import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import SelectRow from "../../../components/SelectRow";
import { selectUsageModel } from "../../redux/usageSelectors";
import MissingReadingsCard from "../history/MissingReadingsCard";
import DateRangeComparison from "./DateRangeComparison";
import ReadingPeriodComparison from "./ReadingPeriodComparison";
import YearComparison from "./YearComparison";

const KINDS = ["years", "readingPeriods", "dateRanges"];

export default function CompareTab({ meter }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState("years");
  const hasUsage = useSelector(
    (state) => selectUsageModel(state, meter.id) !== null,
  );

  if (!hasUsage) return <MissingReadingsCard meter={meter} />;

  return (
    <>
      <ListGroup>
        <SelectRow
          icon="compare-horizontal"
          title={t("history.compare.kind")}
          options={KINDS.map((value) => ({
            value,
            label: t(`history.compare.kinds.${value}`),
            description: t(`history.compare.descriptions.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
      </ListGroup>
      {kind === "years" && <YearComparison meter={meter} />}
      {kind === "readingPeriods" && <ReadingPeriodComparison meter={meter} />}
      {kind === "dateRanges" && <DateRangeComparison meter={meter} />}
    </>
  );
}
