import { lazy, number, object, string } from "yup";

import { createRangeSchema } from "../../../components/forms/rangeSchema";
import { Decimal } from "../../domain/decimal";
import {
  ANOMALY_THRESHOLD_RANGE,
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
import { createGasFactorShape } from "./gasFactorSchema";
import { NEW_PROPERTY_ID } from "./meterFormValues";
import { createNameSchema } from "./nameSchema";

function createTankShape({ tankLevelUnit }, { value = "0" }, locale) {
  const min = Decimal.max(
    TANK_CAPACITY_RANGE.min,
    tankLevelUnit === "l" ? value : 0,
  );
  return {
    tankCapacity: createRangeSchema(locale, {
      ...TANK_CAPACITY_RANGE,
      min,
      isRequired: true,
    }),
  };
}

function createCounterShape({ value = "0", nightValue = "0" }, { t }) {
  const digitCount = Math.max(
    countIntegerDigits(value),
    countIntegerDigits(nightValue),
  );
  return {
    digits: number().min(
      digitCount,
      t("meters.errors.tooFewDigits", { digitCount }),
    ),
  };
}

/** Validates the fields that apply to the form's current values. */
export function createMeterSchema({ lastReading = {}, properties, ...locale }) {
  const { t } = locale;

  return lazy((values) => {
    const meter = getMeterKind(values);
    const hasPrice = [...listUnitPriceNames(meter), "standingCharge"].some(
      (name) => values[name]?.trim(),
    );
    const shape = {
      name: createNameSchema(t),
      propertyId: string().oneOf(
        [NEW_PROPERTY_ID, ...properties.map(({ id }) => id)],
        t("meters.errors.propertyRequired"),
      ),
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
        ? createTankShape(values, lastReading, locale)
        : createCounterShape(lastReading, locale)),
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
