import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ListGroup from "../../../components/ListGroup";
import SelectRow from "../../../components/SelectRow";
import { useCommit } from "../../hooks/useCommit";
import { LANGUAGES } from "../../i18n/i18n";
import { commitActions } from "../../redux/commitThunks";
import { selectSettings, settingsChanged } from "../../redux/settingsSlice";
import CurrencyRow from "./CurrencyRow";

const ICONS_BY_THEME = {
  system: "cellphone",
  light: "white-balance-sunny",
  dark: "weather-night",
};

/** A ListGroup with the language, currency and theme. A choice is stored at once. */
export default function PreferenceRows() {
  const { t } = useTranslation();
  const commit = useCommit();
  const settings = useSelector(selectSettings);

  function handleChange(changes) {
    commit(commitActions([settingsChanged(changes)]));
  }

  return (
    <ListGroup>
      <SelectRow
        icon="translate"
        title={t("onboarding.language")}
        value={settings.language}
        options={LANGUAGES.map((language) => ({
          value: language,
          label: t(`onboarding.languages.${language}`),
        }))}
        onChange={(language) => handleChange({ language })}
      />
      <CurrencyRow />
      <SelectRow
        icon="theme-light-dark"
        title={t("onboarding.theme")}
        value={settings.theme}
        options={Object.entries(ICONS_BY_THEME).map(([theme, icon]) => ({
          value: theme,
          label: t(`onboarding.themes.${theme}`),
          icon,
        }))}
        onChange={(theme) => handleChange({ theme })}
      />
    </ListGroup>
  );
}
