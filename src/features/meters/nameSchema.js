import { string } from "yup";

import { MAX_NAME_LENGTH } from "../../domain/meters/limits";

/** The Yup schema of a meter's or a property's name. */
export function createNameSchema(t) {
  return string()
    .trim()
    .required(t("meters.errors.nameRequired"))
    .max(MAX_NAME_LENGTH, t("meters.errors.tooLong", { max: MAX_NAME_LENGTH }));
}
