import { useState } from "react";
import { useTranslation } from "react-i18next";

import OptionSheet from "../OptionSheet";
import PickerField from "../PickerField";
import FormField from "./FormField";
import { useFormField } from "./useFormField";

export default function FormSelectField({
  name,
  label,
  hint,
  options,
  placeholder,
  isDisabled,
  style,
  onChange,
}) {
  const { t } = useTranslation();
  const { value, error, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FormField label={label} hint={hint} error={error} style={style}>
      <PickerField
        label={label}
        text={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t("common.choose")}
        icon="chevron-down"
        hasError={Boolean(error)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange ?? setValue}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}
