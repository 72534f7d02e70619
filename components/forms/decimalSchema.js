import { string } from "yup";

import { parseDecimalInput } from "../../src/domain/decimalInput";

/** The Yup schema of a FormDecimalField. Blank text is valid unless `isRequired`. */
export function createDecimalSchema({ t, language, isRequired = false }) {
  return string().test((text = "", context) => {
    const { error } = parseDecimalInput(text, language);
    if (!error || (error === "required" && !isRequired)) return true;
    return context.createError({ message: t(`common.errors.${error}`) });
  });
}
