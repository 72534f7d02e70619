import { string } from "yup";

import { createRangeSchema } from "../../../components/forms/rangeSchema";
import { MONEY_RANGE } from "../../domain/tariffs/prices";
import { listUnitPriceNames } from "../../domain/tariffs/tariffInput";

/** The Yup shape of TariffFields. */
export function createTariffShape({ meter, isRequired, ...locale }) {
  const shape = { standingCharge: createRangeSchema(locale, MONEY_RANGE) };
  for (const name of listUnitPriceNames(meter)) {
    shape[name] = createRangeSchema(locale, {
      ...MONEY_RANGE,
      isRequired: isRequired && name !== "sewageUnitPrice",
    });
  }
  return shape;
}

/** The Yup shape of AdvancePaymentFields. */
export function createAdvancePaymentShape({ isRequired, ...locale }) {
  return {
    monthlyAmount: createRangeSchema(locale, { ...MONEY_RANGE, isRequired }),
  };
}

/** Refuses a date on which another of `records` than `editedRecord` starts. */
export function createValidFromSchema({ records, editedRecord, t }) {
  const usedDates = records
    .filter((record) => record !== editedRecord)
    .map((record) => record.validFrom);
  return string().notOneOf(usedDates, t("tariffs.errors.duplicateDate"));
}
