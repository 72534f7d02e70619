import { Decimal } from "../../src/domain/decimal";
import { parseDecimalInput } from "../../src/domain/decimalInput";
import { createDecimalSchema } from "./decimalSchema";

/** The Yup schema of a FormDecimalField whose value is from `min` to `max`, inclusive. */
export function createRangeSchema(
  { t, formatters },
  { min, max, isRequired, isInteger },
) {
  const { language, formatExactNumber } = formatters;
  const message = t(
    isInteger ? "common.errors.integerRange" : "common.errors.range",
    {
      min: formatExactNumber(min),
      max: formatExactNumber(max),
    },
  );

  return createDecimalSchema({ t, language, isRequired }).test(
    "range",
    message,
    (text = "") => {
      const { value, error } = parseDecimalInput(text, language);
      if (error) return true;

      const number = new Decimal(value);
      return (
        number.gte(min) && number.lte(max) && (!isInteger || number.isInteger())
      );
    },
  );
}
