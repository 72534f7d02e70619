import { useNavigation } from "@react-navigation/native";
import { Formik } from "formik";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import CardHeader from "../../../components/CardHeader";
import FormDateField from "../../../components/forms/FormDateField";
import FormSaveButton from "../../../components/forms/FormSaveButton";
import FormSection from "../../../components/forms/FormSection";
import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import { useSaveHandler } from "../../../components/forms/useSaveHandler";
import MeterIcon from "../../../components/MeterIcon";
import Screen from "../../../components/Screen";
import { useConfirm } from "../../context/ConfirmContext";

/**
 * The screen around the fields of a tariff or an advance payment. `textKey` is
 * the prefix of its translations. `onDelete` resolves to whether it succeeded.
 */
export default function DatedRecordForm({
  meter,
  record,
  textKey,
  onSave,
  onDelete,
  children,
  ...formikProps
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const handleSubmit = useSaveHandler(onSave, () => navigation.goBack());

  async function handleDelete({ setSubmitting }) {
    const isConfirmed = await confirm({
      title: t(`${textKey}.deleteTitle`),
      message: t(`${textKey}.deleteMessage`),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setSubmitting(true);
    if (await onDelete()) navigation.goBack();
    else setSubmitting(false);
  }

  return (
    <Formik onSubmit={handleSubmit} {...formikProps}>
      {(formik) => (
        <Screen
          isModal
          title={t(`${textKey}.${record ? "edit" : "add"}`)}
          footer={<FormSaveButton />}
        >
          <UnsavedChangesGuard />
          <FormSection>
            <CardHeader
              leading={<MeterIcon meter={meter} />}
              title={meter.name}
            />
            <FormDateField
              name="validFrom"
              label={t("tariffs.validFrom")}
              hint={t(`${textKey}.${record ? "editHint" : "addHint"}`)}
            />
          </FormSection>
          <FormSection>{children}</FormSection>
          {record && (
            <Button
              variant="destructive"
              icon="delete-outline"
              label={t(`${textKey}.delete`)}
              onPress={() => handleDelete(formik)}
            />
          )}
        </Screen>
      )}
    </Formik>
  );
}
