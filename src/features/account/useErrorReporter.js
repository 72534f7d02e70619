import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { reportSyncError } from "../../redux/syncRun";
import { syncFailed } from "../../redux/syncStatusSlice";

/** Returns `reportError(error)`, which handles the rejection of an account thunk and returns the text to show. */
export function useErrorReporter() {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return function reportError(error) {
    const errorCode = dispatch(reportSyncError(error));
    if (errorCode === "signInRequired") dispatch(syncFailed(errorCode));
    return t(`account.errors.${errorCode}`);
  };
}
