import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";

/** Resolves to the chosen Date, or to null when the dialog is dismissed or cannot open. */
function openDialog(options) {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: () => resolve(null),
    });
  });
}

// Android has no combined dialog, so "datetime" asks for the date and then the time.
async function pickDate({ mode, ...options }) {
  if (mode !== "datetime") return openDialog({ mode, ...options });

  const date = await openDialog({ mode: "date", ...options });
  return date && openDialog({ mode: "time", value: date });
}

/** Opens the system dialog when mounted. `mode` is "date", "time" or "datetime". */
export default function AndroidDatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const handleMount = useEffectEvent(async () => {
    const date = await pickDate({ mode, value, minimumDate, maximumDate });
    if (date) onConfirm(date);
    else onCancel();
  });

  useEffect(() => {
    handleMount();
  }, []);

  return null;
}
