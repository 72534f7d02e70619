import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useServices } from "../context/ServicesContext";
import { useToast } from "../context/ToastContext";

/**
 * Returns `commit(thunk)` for a change outside a form. It resolves to true once
 * the change is stored; otherwise it shows an error toast and resolves to false.
 */
export function useCommit() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { crashReporter } = useServices();

  return useCallback(
    async (thunk) => {
      try {
        await dispatch(thunk);
        return true;
      } catch (error) {
        crashReporter.captureException(error);
        showToast(t("common.errors.saveFailed"));
        return false;
      }
    },
    [crashReporter, dispatch, showToast, t],
  );
}
