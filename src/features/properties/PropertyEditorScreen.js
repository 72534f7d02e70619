import { Formik } from "formik";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { object } from "yup";

import FormSaveButton from "../../../components/forms/FormSaveButton";
import FormSection from "../../../components/forms/FormSection";
import FormTextField from "../../../components/forms/FormTextField";
import UnsavedChangesGuard from "../../../components/forms/UnsavedChangesGuard";
import { useSaveHandler } from "../../../components/forms/useSaveHandler";
import Screen from "../../../components/Screen";
import { saveProperty } from "../../redux/propertyThunks";
import { selectProperty } from "../../redux/recordSelectors";
import { createNameSchema } from "../meters/nameSchema";

export default function PropertyEditorScreen({ navigation, route }) {
  const { propertyId } = route.params ?? {};
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const property = useSelector((state) => selectProperty(state, propertyId));
  const handleSubmit = useSaveHandler(
    ({ name }) => dispatch(saveProperty({ id: propertyId, name })),
    () => navigation.goBack(),
  );

  return (
    <Formik
      initialValues={{ name: property?.name ?? "" }}
      validationSchema={object({ name: createNameSchema(t) })}
      onSubmit={handleSubmit}
    >
      <Screen
        isModal
        title={t(propertyId ? "properties.rename" : "properties.add")}
        footer={<FormSaveButton />}
      >
        <UnsavedChangesGuard />
        <FormSection>
          <FormTextField
            name="name"
            label={t("properties.name.label")}
            hint={t("properties.name.hint")}
            autoFocus
          />
        </FormSection>
      </Screen>
    </Formik>
  );
}
