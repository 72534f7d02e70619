import DateField from "../DateField";
import FormField from "./FormField";
import { useFormField } from "./useFormField";

export default function FormDateField({
  name,
  label,
  hint,
  style,
  ...fieldProps
}) {
  const { value, error, setValue } = useFormField(name);

  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <DateField
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChange={setValue}
        {...fieldProps}
      />
    </FormField>
  );
}
