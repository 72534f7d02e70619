import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import PromptCard from "./PromptCard";

/** `setupStep` is "createPhrase" or "enterPhrase". */
export default function PhraseSetupCard({ setupStep }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <PromptCard
      icon="key-outline"
      title={t(`account.setup.${setupStep}.title`)}
      message={t(`account.setup.${setupStep}.message`)}
    >
      <Button
        label={t(`account.setup.${setupStep}.action`)}
        onPress={() =>
          navigation.navigate(
            setupStep === "createPhrase" ? "CreatePhrase" : "EnterPhrase",
          )
        }
      />
    </PromptCard>
  );
}
