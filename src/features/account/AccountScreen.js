import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import Button from "../../../components/Button";
import LoadingState from "../../../components/LoadingState";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import { signInWithProvider } from "../../redux/accountThunks";
import { selectAccount, selectIsSigningIn } from "../../redux/syncSelectors";
import { signInEnded } from "../../redux/syncStatusSlice";
import SignedInView from "./SignedInView";
import SignedOutView from "./SignedOutView";
import SyncUnavailableView from "./SyncUnavailableView";
import { useErrorReporter } from "./useErrorReporter";

export default function AccountScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { backend, signIn } = useServices();
  const account = useSelector(selectAccount);
  const isSigningIn = useSelector(selectIsSigningIn);
  const reportError = useErrorReporter();
  const [signInError, setSignInError] = useState(null);

  async function handleSignIn(provider) {
    setSignInError(null);
    try {
      await dispatch(signInWithProvider(provider));
    } catch (error) {
      setSignInError(reportError(error));
    }
  }

  if (!backend.isConfigured || signIn.providers.length === 0)
    return <SyncUnavailableView />;

  if (isSigningIn) {
    return (
      <Screen title={t("account.title")}>
        <LoadingState
          title={t("account.signIn.waitingTitle")}
          message={t("account.signIn.waitingMessage")}
        >
          <Button
            label={t("common.cancel")}
            variant="neutral"
            onPress={() => dispatch(signInEnded())}
          />
        </LoadingState>
      </Screen>
    );
  }

  if (!account)
    return <SignedOutView signInError={signInError} onSignIn={handleSignIn} />;

  return (
    <SignedInView
      account={account}
      signInError={signInError}
      onSignIn={handleSignIn}
    />
  );
}
