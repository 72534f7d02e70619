import SegmentedControl from "../SegmentedControl";
import FormField from "./FormField";
import { useFormField } from "./useFormField";

export default function FormSegmentedField({
  name,
  label,
  hint,
  ...controlProps
}) {
  const { value, error, setValue } = useFormField(name);

  return (
    <FormField label={label} hint={hint} error={error}>
      <SegmentedControl
        label={label}
        value={value}
        onChange={setValue}
        {...controlProps}
      />
    </FormField>
  );
}
