import { useTranslation } from "react-i18next";

import SelectRow from "../../../components/SelectRow";
import { LANGUAGES } from "../../i18n/i18n";

export default function LanguageRow({ value, onChange }) {
  const { t } = useTranslation();
  const options = LANGUAGES.map((language) => ({
    value: language,
    label: t(`onboarding.languages.${language}`),
  }));

  return (
    <SelectRow
      icon="translate"
      title={t("reports.language")}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
