import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/AppText";
import EmptyState from "../../../components/EmptyState";
import IconCircle from "../../../components/IconCircle";
import ListGroup from "../../../components/ListGroup";
import ListRow from "../../../components/ListRow";
import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import SignInButton from "./SignInButton";

const BENEFITS = [
  { key: "encryption", icon: "lock-outline", tone: "success" },
  { key: "backup", icon: "cellphone-arrow-down", tone: "primary" },
  { key: "offline", icon: "signal-off", tone: "warning" },
];

export default function SignedOutView({ signInError, onSignIn }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { signIn } = useServices();

  return (
    <Screen
      title={t("account.title")}
      footer={signIn.providers.map((provider) => (
        <SignInButton
          key={provider}
          provider={provider}
          onPress={() => onSignIn(provider)}
        />
      ))}
    >
      {signInError && (
        <Notice
          tone="error"
          title={t("account.signIn.failedTitle")}
          message={signInError}
        />
      )}
      <EmptyState
        icon="cloud-lock-outline"
        title={t("account.signIn.title")}
        message={t("account.signIn.message")}
      />
      <ListGroup>
        {BENEFITS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={icon} tone={tone} size={40} />}
            title={t(`account.benefits.${key}.title`)}
            subtitle={t(`account.benefits.${key}.message`)}
          />
        ))}
        <ListRow
          leading={
            <IconCircle icon="shield-check-outline" tone="neutral" size={40} />
          }
          title={t("legal.privacy.title")}
          onPress={() => navigation.navigate("Privacy")}
        />
      </ListGroup>
      {signIn.providers.length > 1 && (
        <AppText variant="caption" color="secondaryText" isCentered>
          {t("account.signIn.appleHint")}
        </AppText>
      )}
    </Screen>
  );
}
