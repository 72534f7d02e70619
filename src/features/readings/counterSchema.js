import { string } from "yup";

import { parseCounterText } from "../../domain/readings/counterText";
import { getValueUnit } from "../../domain/readings/registers";

/** The Yup schema of a CounterInput. */
export function createCounterSchema(meter, t) {
  return string().test((text = "", context) => {
    const { error } = parseCounterText(meter, text);
    if (!error) return true;

    const message = t(`readings.counter.errors.${error.code}`, {
      count: Number(error.limit ?? 0),
      unit: t(`common.units.${getValueUnit(meter)}`),
    });
    return context.createError({ message });
  });
}
