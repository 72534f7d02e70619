import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import Notice from "../../../components/Notice";
import Screen from "../../../components/Screen";
import SectionTitle from "../../../components/SectionTitle";
import { selectSetupStep, selectSyncPhase } from "../../redux/syncSelectors";
import AccountActions from "./AccountActions";
import DataChoiceCard from "./DataChoiceCard";
import PhraseSetupCard from "./PhraseSetupCard";
import PromptCard from "./PromptCard";
import SignInButton from "./SignInButton";
import SyncNotices from "./SyncNotices";
import SyncStatusCard from "./SyncStatusCard";

export default function SignedInView({ account, signInError, onSignIn }) {
  const { t } = useTranslation();
  const phase = useSelector(selectSyncPhase);
  const setupStep = useSelector(selectSetupStep);

  function renderMainCard() {
    if (phase === "signInRequired") {
      return (
        <PromptCard
          icon="account-alert-outline"
          tone="warning"
          title={t("account.expired.title")}
          message={t("account.expired.message")}
        >
          {signInError && <Notice tone="error" message={signInError} />}
          <SignInButton
            provider={account.provider}
            onPress={() => onSignIn(account.provider)}
          />
        </PromptCard>
      );
    }
    if (setupStep === "chooseData") return <DataChoiceCard />;
    if (setupStep) return <PhraseSetupCard setupStep={setupStep} />;
    return <SyncStatusCard />;
  }

  return (
    <Screen title={t("account.title")}>
      {renderMainCard()}
      <SyncNotices />
      <SectionTitle title={t("account.actions.title")} />
      <AccountActions account={account} />
    </Screen>
  );
}
