import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Card from "../../../components/Card";
import ListGroup from "../../../components/ListGroup";
import { selectReadings } from "../../redux/recordSelectors";
import { selectReadingPeriodComparison } from "../../redux/usageSelectors";
import MissingReadingsCard from "../history/MissingReadingsCard";
import ComparisonResult from "./ComparisonResult";
import ReadingPeriodRow from "./ReadingPeriodRow";

/** A period is identified by the index of the reading that ends it. */
export default function ReadingPeriodComparison({ meter }) {
  const { t } = useTranslation();
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const [selectedCurrentIndex, setCurrentIndex] = useState(null);
  const [selectedPreviousIndex, setPreviousIndex] = useState(null);

  const lastIndex = readings.length - 1;
  const currentIndex = Math.min(selectedCurrentIndex ?? lastIndex, lastIndex);
  const previousIndex = Math.min(
    selectedPreviousIndex ?? lastIndex - 1,
    lastIndex,
  );
  const comparison = useSelector((state) =>
    selectReadingPeriodComparison(state, meter.id, currentIndex, previousIndex),
  );

  if (!comparison)
    return <MissingReadingsCard meter={meter} reason="needsThreeReadings" />;

  return (
    <>
      <ListGroup>
        <ReadingPeriodRow
          title={t("history.compare.periodA")}
          readings={readings}
          readingIndex={currentIndex}
          onChange={setCurrentIndex}
        />
        <ReadingPeriodRow
          title={t("history.compare.periodB")}
          readings={readings}
          readingIndex={previousIndex}
          onChange={setPreviousIndex}
        />
      </ListGroup>
      <Card>
        <ComparisonResult meter={meter} comparison={comparison} isDaily />
      </Card>
    </>
  );
}
