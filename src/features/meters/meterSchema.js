import { lazy, number, object, string } from "yup";

import { createRangeSchema } from "../../../components/forms/rangeSchema";
import { Decimal } from "../../domain/decimal";
import {
  ANOMALY_THRESHOLD_RANGE,
  CALORIFIC_VALUE_RANGES,
  CORRECTION_FACTOR_RANGE,
  MAX_METER_NUMBER_LENGTH,
  NOTICE_PERIOD_RANGE,
  TANK_CAPACITY_RANGE,
  YEARLY_USAGE_RANGE,
} from "../../domain/meters/limits";
import {
  countIntegerDigits,
  getMeterKind,
} from "../../domain/meters/meterInput";
import {
  hasSupplyContract,
  isGasVolumeMeter,
} from "../../domain/meters/meterTypes";
import { isTank } from "../../domain/readings/registers";
import { listUnitPriceNames } from "../../domain/tariffs/tariffInput";
import {
  createAdvancePaymentShape,
  createTariffShape,
} from "../tariffs/tariffSchemas";
import { NEW_PROPERTY_ID } from "./meterFormValues";
import { createNameSchema } from "./nameSchema";

function createTankShape({ tankLevelUnit }, lastValue, locale) {
  const min = Decimal.max(
    TANK_CAPACITY_RANGE.min,
    tankLevelUnit === "l" ? lastValue : 0,
  );
  return {
    tankCapacity: createRangeSchema(locale, {
      ...TANK_CAPACITY_RANGE,
      min,
      isRequired: true,
    }),
  };
}

function createCounterShape(lastValue, { t }) {
  const digitCount = countIntegerDigits(lastValue);
  return {
    digits: number().min(
      digitCount,
      t("meters.errors.tooFewDigits", { digitCount }),
    ),
  };
}

function createGasFactorShape({ calorificUnit }, locale) {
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

/** Validates the fields that apply to the form's current values. `lastValue` is the meter's latest reading. */
export function createMeterSchema({ lastValue = "0", ...locale }) {
  const { t } = locale;

  return lazy((values) => {
    const meter = getMeterKind(values);
    const hasPrice = [...listUnitPriceNames(meter), "standingCharge"].some(
      (name) => values[name]?.trim(),
    );
    const shape = {
      name: createNameSchema(t),
      number: string()
        .trim()
        .max(
          MAX_METER_NUMBER_LENGTH,
          t("meters.errors.tooLong", { max: MAX_METER_NUMBER_LENGTH }),
        ),
      anomalyThresholdPct: createRangeSchema(locale, {
        ...ANOMALY_THRESHOLD_RANGE,
        isRequired: true,
        isInteger: true,
      }),
      ...(isTank(meter)
        ? createTankShape(values, lastValue, locale)
        : createCounterShape(lastValue, locale)),
      ...(isGasVolumeMeter(meter) && createGasFactorShape(values, locale)),
      ...createTariffShape({ ...locale, meter, isRequired: hasPrice }),
      ...createAdvancePaymentShape(locale),
    };
    if (values.propertyId === NEW_PROPERTY_ID)
      shape.propertyName = createNameSchema(t);
    if (values.isUsedForHeating && !meter.isFeedIn)
      shape.previousYearUsage = createRangeSchema(locale, YEARLY_USAGE_RANGE);
    if (hasSupplyContract(meter) && values.contractEnd)
      shape.noticeCount = createRangeSchema(locale, {
        ...NOTICE_PERIOD_RANGE,
        isInteger: true,
      });
    return object(shape);
  });
}
