import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "../../../components/Notice";
import { selectReadings } from "../../redux/recordSelectors";
import ReadingFigures from "./ReadingFigures";
import { getTextContext } from "./useReadingTexts";

export default function FirstReadingResult({ meter, reading }) {
  const { t } = useTranslation();
  const hasLaterReadings = useSelector(
    (state) => selectReadings(state, meter.id).length > 1,
  );
  const context = hasLaterReadings ? "earliest" : getTextContext(meter);

  return (
    <>
      <ReadingFigures
        meter={meter}
        reading={reading}
        variant={meter.hasNightRegister ? "title" : "display"}
      />
      <Notice
        icon="flag-outline"
        title={t("readings.result.firstTitle", { context })}
        message={t("readings.result.firstMessage", { context })}
      />
    </>
  );
}
