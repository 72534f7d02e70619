import { useField } from "formik";

/** Reads the Formik field `name`. `error` is set only once the field was touched or submitted. */
export function useFormField(name) {
  const [{ value }, { error, touched }, { setValue, setTouched }] =
    useField(name);
  return { value, error: touched ? error : undefined, setValue, setTouched };
}
