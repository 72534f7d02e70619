import TextField from "../TextField";
import FormField from "./FormField";
import { useFormField } from "./useFormField";

export default function FormTextField({
  name,
  label,
  hint,
  style,
  ...fieldProps
}) {
  const { value, error, setValue, setTouched } = useFormField(name);

  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <TextField
        label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={(text) => setValue(text)}
        onBlur={() => setTouched(true)}
        {...fieldProps}
      />
    </FormField>
  );
}
