import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectReadingSummary } from "../../redux/readingSelectors";
import { selectMeter } from "../../redux/recordSelectors";
import ResultSheet from "./ResultSheet";

/** A transparent screen, so the result sheet covers the screen that opened Add reading. */
export default function ReadingResultScreen({ navigation, route }) {
  const { meterId, readingId } = route.params;
  const meter = useSelector((state) => selectMeter(state, meterId));
  const summary = useSelector(
    (state) => meter && selectReadingSummary(state, meterId, readingId),
  );

  // Sync can delete the reading while its result is open.
  useEffect(() => {
    if (!summary) navigation.goBack();
  }, [navigation, summary]);

  if (!summary) return null;
  return (
    <ResultSheet
      meter={meter}
      summary={summary}
      onEdit={() => navigation.replace("AddReading", { meterId, readingId })}
      onClose={() => navigation.goBack()}
    />
  );
}
