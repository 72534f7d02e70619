import { useField } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import FormTextField from "../../../components/forms/FormTextField";
import ListRow from "../../../components/ListRow";
import { spacing } from "../../theme/metrics";

/** The `note` field of a ReadingForm. Without a note it is a row that opens the field. */
export default function NoteRow() {
  const { t } = useTranslation();
  const [, { initialValue }] = useField("note");
  const hasStoredNote = initialValue !== "";
  const [isOpen, setIsOpen] = useState(hasStoredNote);

  if (!isOpen) {
    return (
      <ListRow
        icon="text"
        title={t("readings.form.note")}
        value={t("common.optional")}
        onPress={() => setIsOpen(true)}
      />
    );
  }

  return (
    <FormTextField
      name="note"
      label={t("readings.form.note")}
      multiline
      autoFocus={!hasStoredNote}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({
  field: { padding: spacing.lg },
});
