import { lightFormat } from "date-fns/lightFormat";
import { useState } from "react";

import FormField from "../../../components/forms/FormField";
import { useFormField } from "../../../components/forms/useFormField";
import PickerField from "../../../components/PickerField";
import { useServices } from "../../context/ServicesContext";
import { toLocalInstant } from "../../domain/reminders/localDates";
import { useFormatters } from "../../hooks/useFormatters";

// The picker needs a whole date. This one has no daylight-saving change, so every time exists.
const REFERENCE_DATE = "2025-01-15";

/** The value is `HH:mm`. */
export default function TimeOfDayField({ name, label }) {
  const { formatTime } = useFormatters();
  const { DatePicker } = useServices();
  const { value, setValue } = useFormField(name);
  const [isOpen, setIsOpen] = useState(false);
  const instant = toLocalInstant(REFERENCE_DATE, value);

  function handleConfirm(pickedInstant) {
    setIsOpen(false);
    setValue(lightFormat(pickedInstant, "HH:mm"));
  }

  return (
    <FormField label={label}>
      <PickerField
        label={label}
        text={formatTime(instant)}
        icon="clock-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          title={label}
          mode="time"
          value={instant}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FormField>
  );
}
