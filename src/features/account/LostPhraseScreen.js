import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Button from "../../../components/Button";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { selectActiveMeters } from "../../redux/recordSelectors";
import PromptCard from "./PromptCard";

export default function LostPhraseScreen({ navigation }) {
  const { t } = useTranslation();
  const hasMeters = useSelector(selectActiveMeters).length > 0;

  return (
    <Screen title={t("account.lostPhrase.title")}>
      <PromptCard
        icon="cellphone-key"
        title={t("account.lostPhrase.otherDeviceTitle")}
        message={t("account.lostPhrase.otherDeviceMessage")}
      >
        <Button
          label={t("account.setup.enterPhrase.action")}
          variant="tonal"
          onPress={() => navigation.goBack()}
        />
      </PromptCard>
      <PromptCard
        icon="lock-reset"
        tone="error"
        title={t("account.lostPhrase.resetTitle")}
        message={t("account.lostPhrase.resetMessage")}
      >
        {!hasMeters && (
          <Notice tone="warning" message={t("account.lostPhrase.noMeters")} />
        )}
        <Button
          label={t("account.lostPhrase.resetAction")}
          variant="destructive"
          onPress={() => navigation.navigate("CreatePhrase", { isReset: true })}
        />
      </PromptCard>
    </Screen>
  );
}
