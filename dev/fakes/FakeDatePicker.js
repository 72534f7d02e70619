import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../components/Button";
import Sheet from "../../components/Sheet";
import TextField from "../../components/TextField";

const PATTERNS_BY_MODE = {
  date: "yyyy-MM-dd",
  time: "HH:mm",
  datetime: "yyyy-MM-dd HH:mm",
};

/** Takes the date as text. It ignores the date bounds, so that a form's own validation can be exercised. */
export default function FakeDatePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  const pattern = PATTERNS_BY_MODE[mode];
  const [date, setDate] = useState(value);

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <Button
          label={t("common.done")}
          isDisabled={!isValid(date)}
          onPress={() => onConfirm(date)}
        />
      }
    >
      <TextField
        label="Date picker"
        defaultValue={format(value, pattern)}
        placeholder={pattern}
        hasError={!isValid(date)}
        onChangeText={(text) => setDate(parse(text, pattern, value))}
      />
    </Sheet>
  );
}
