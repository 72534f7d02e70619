import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Touchable from "./Touchable";

export default function TabButton({ isSelected, ...touchableProps }) {
  const { t } = useTranslation();

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      // React Native maps the role to no iOS trait, so VoiceOver would not announce it.
      aria-valuetext={Platform.OS === "ios" ? t("common.tab") : undefined}
      {...touchableProps}
    />
  );
}
