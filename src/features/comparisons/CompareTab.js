import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import SelectRow from "../../../components/SelectRow";
import { findComparableRange } from "../../domain/forecast/comparisons";
import { selectUsageModel } from "../../redux/usageSelectors";
import MissingReadingsCard from "../history/MissingReadingsCard";
import DateRangeComparison from "./DateRangeComparison";
import ReadingPeriodComparison from "./ReadingPeriodComparison";
import YearComparison from "./YearComparison";

const KINDS = ["years", "readingPeriods", "dateRanges"];

export default function CompareTab({ meter }) {
  const { t } = useTranslation();
  const model = useSelector((state) => selectUsageModel(state, meter.id));
  const [kind, setKind] = useState(
    model && findComparableRange(model) ? "years" : "readingPeriods",
  );

  if (!model) return <MissingReadingsCard meter={meter} />;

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
