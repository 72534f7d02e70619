import { array, lazy, object, string } from "yup";

import { createRangeSchema } from "../../../components/forms/rangeSchema";
import {
  CALORIFIC_VALUE_RANGES,
  CORRECTION_FACTOR_RANGE,
} from "../../domain/meters/limits";

function createFactorShape({ calorificUnit }, locale) {
  const calorificSchema = createRangeSchema(locale, {
    ...CALORIFIC_VALUE_RANGES[calorificUnit],
    isRequired: true,
  });
  if (calorificUnit === "MJ") return { megajouleValue: calorificSchema };
  return {
    calorificValue: calorificSchema,
    correctionFactor: createRangeSchema(locale, {
      ...CORRECTION_FACTOR_RANGE,
      isRequired: true,
    }),
  };
}

/** The Yup shape of the current and the previous gas factors in a meter form's `values`. */
export function createGasFactorShape(values, locale) {
  const duplicateDates = values.previousGasFactors
    .map(({ validUntil }) => validUntil)
    .filter((date, index, dates) => dates.indexOf(date) !== index);
  const validUntil = string().notOneOf(
    duplicateDates,
    locale.t("meters.errors.duplicateGasDate"),
  );

  return {
    ...createFactorShape(values, locale),
    previousGasFactors: array(
      lazy((period) =>
        object({ validUntil, ...createFactorShape(period, locale) }),
      ),
    ),
  };
}
