import FormTextField from "./FormTextField";

/** The value is the typed text. Validate it with `createDecimalSchema`. */
export default function FormDecimalField(fieldProps) {
  return (
    <FormTextField
      inputMode="decimal"
      autoCorrect={false}
      maxLength={20}
      {...fieldProps}
    />
  );
}
