import { useFormikContext } from "formik";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "../../../components/Notice";
import { selectTariffs } from "../../redux/recordSelectors";

/** Warns that saved tariffs were entered for another type, unit or variant than the form now has. */
export default function TariffMismatchNotice({ meterId }) {
  const { t } = useTranslation();
  const { values, initialValues } = useFormikContext();
  const tariffs = useSelector((state) => selectTariffs(state, meterId));
  const hasChanged = ["type", "unit", "variant"].some(
    (name) => values[name] !== initialValues[name],
  );
  if (!hasChanged || tariffs.length === 0) return null;

  return <Notice tone="warning" message={t("meters.tariffMismatch")} />;
}
