import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "../../../components/AppText";
import { useServices } from "../../context/ServicesContext";
import {
  isPartialText,
  parseCounterText,
} from "../../domain/readings/counterText";
import {
  findDecimalShift,
  previewRegister,
} from "../../domain/readings/readingPreview";
import { getValueUnit, isTank } from "../../domain/readings/registers";
import { useFormatters } from "../../hooks/useFormatters";
import { selectReading } from "../../redux/readingSelectors";
import { selectReadings } from "../../redux/recordSelectors";
import { getTextContext, useReadingTexts } from "./useReadingTexts";

/** The line under a counter: how to type, and then what the typed value means. */
export default function LiveUsage({ meter, register }) {
  const { t } = useTranslation();
  const now = useServices().clock.getNow();
  const { language } = useFormatters();
  const { formatChange, formatDuration, formatValue } = useReadingTexts(meter);
  const { values } = useFormikContext();
  const readings = useSelector((state) => selectReadings(state, meter.id));
  const storedReading = useSelector((state) =>
    selectReading(state, meter.id, values.id),
  );
  const form = { meter, values, storedReading, language };

  const { text } = values[register.name];
  const { value, error: inputError } = parseCounterText(meter, text);
  // The counter shows every other input error itself.
  if (inputError && inputError.code !== "required") return null;

  function getHint() {
    if (isTank(meter))
      return t(`readings.form.hintLevel.${getValueUnit(meter)}`);
    return t(
      meter.decimals > 0 ? "readings.form.hintDecimals" : "readings.form.hint",
    );
  }

  function describeInput() {
    if (inputError) return { detail: getHint() };

    const shift = findDecimalShift(form, register, readings, now);
    if (shift?.fieldName === "text") {
      return {
        figure: t("readings.shift.title", {
          value: formatValue(shift.suggestedValue),
        }),
        color: "warning",
      };
    }

    const { usage, durationMs, error } = previewRegister(
      form,
      register,
      readings,
      now,
    );
    if (usage)
      return {
        figure: formatChange(usage),
        detail: formatDuration(durationMs),
      };
    if (error?.code !== "conflictsWithPrevious")
      return { figure: formatValue(value) };
    if (isPartialText(meter, text, error.previous[register.valueKey]))
      return { detail: getHint() };
    return {
      figure: formatValue(value),
      detail: t("readings.form.belowPrevious", {
        context: getTextContext(meter),
      }),
    };
  }

  const { figure, color, detail } = describeInput();

  return (
    <View aria-live="polite">
      <AppText variant="label" color="secondaryText" isCentered>
        {figure && (
          <AppText variant="labelStrong" color={color}>
            {figure}
          </AppText>
        )}
        {figure && detail && " "}
        {detail}
      </AppText>
    </View>
  );
}
