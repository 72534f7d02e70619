import { toLocalDate } from "../../domain/dates";
import { createMeter } from "../../domain/meters/createMeter";
import { hasPresetGasFactors } from "../../domain/meters/gasFactorInput";
import {
  formatMeterInput,
  listVariants,
  parseMeterInput,
} from "../../domain/meters/meterInput";
import {
  DEFAULTS_BY_TYPE,
  getPricedUnit,
} from "../../domain/meters/meterTypes";
import { getDefaultPriceScale } from "../../domain/tariffs/prices";
import {
  createEmptyTariffInput,
  formatAdvancePaymentInput,
  parseAdvancePaymentInput,
  parseTariffInput,
} from "../../domain/tariffs/tariffInput";

/** The `propertyId` of a form that also creates the property named `propertyName`. */
export const NEW_PROPERTY_ID = "new-property";

function getDefaultName({ type, variant }, t) {
  return variant === "feedIn"
    ? t("meters.variants.feedIn.label")
    : t(`common.meterTypes.${type}`);
}

/** Returns the unsaved meter with which the form of a new meter starts. */
export function createDraftMeter({
  propertyId = NEW_PROPERTY_ID,
  currency,
  now,
  t,
}) {
  const type = "electricity";
  const calorificUnit = currency === "GBP" ? "MJ" : "kWh";
  return createMeter(
    { type, name: getDefaultName({ type }, t), propertyId, calorificUnit },
    now,
  );
}

export function createFormValues(
  meter,
  { propertyName, currency, now, formatInputNumber },
) {
  return {
    ...formatMeterInput(meter, formatInputNumber),
    ...createEmptyTariffInput(meter, currency),
    ...formatAdvancePaymentInput(undefined, formatInputNumber),
    propertyId: meter.propertyId,
    propertyName,
    isGasFactorCorrection: hasPresetGasFactors(meter),
    gasFactorsValidFrom: toLocalDate(now),
  };
}

/** Also adapts the price scale to the unit, unless a price has been typed. */
export function changeUnit(values, unit) {
  if (values.unitPrice) return { ...values, unit };

  const priceScale = getDefaultPriceScale(
    getPricedUnit({ type: values.type, unit }),
    values.currency,
  );
  return { ...values, unit, priceScale };
}

/** A name that the user typed stays. */
export function changeVariant(values, { type, variant }, t) {
  const hasDefaultName = ["", getDefaultName(values, t)].includes(values.name);
  const name = hasDefaultName
    ? getDefaultName({ type, variant }, t)
    : values.name;
  return { ...values, type, variant, name };
}

/** Applies the defaults of `type`. */
export function changeType(values, type, t) {
  if (type === values.type) return values;

  const { unit, ...defaults } = DEFAULTS_BY_TYPE[type];
  const [variant] = listVariants(type);
  return changeUnit(
    { ...changeVariant(values, { type, variant }, t), ...defaults },
    unit,
  );
}

function parseProperty({ propertyId, propertyName }) {
  return propertyId === NEW_PROPERTY_ID
    ? { name: propertyName.trim() }
    : { id: propertyId };
}

/** Returns the argument of `addMeter`. */
export function parseNewMeterValues(values, language) {
  const fields = parseMeterInput(values, language);
  return {
    fields,
    property: parseProperty(values),
    tariff: values.unitPrice.trim()
      ? parseTariffInput(values, fields, language)
      : undefined,
    advancePayment: values.monthlyAmount.trim()
      ? parseAdvancePaymentInput(values, language)
      : undefined,
  };
}

/** Returns the second argument of `editMeter`. */
export function parseEditedMeterValues(values, { language, hasReadings }) {
  const isDatedChange = hasReadings && !values.isGasFactorCorrection;
  return {
    fields: {
      ...parseMeterInput(values, language),
      gasFactorsValidFrom: isDatedChange
        ? values.gasFactorsValidFrom
        : undefined,
    },
    property: parseProperty(values),
  };
}
