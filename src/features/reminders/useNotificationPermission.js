import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { requestNotificationPermission } from "../../redux/reminderThunks";

/**
 * `status` is "granted", "denied", "undetermined", or null until it is known.
 * It is read again on focus and on return from the system settings.
 */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { lifecycle, notifier } = useServices();
  const [status, setStatus] = useState(null);

  useFocusEffect(
    useCallback(() => {
      async function refreshStatus() {
        setStatus(await notifier.permission.get());
      }
      refreshStatus();
      return lifecycle.subscribeToForeground(refreshStatus);
    }, [lifecycle, notifier]),
  );

  async function requestPermission() {
    const nextStatus = await dispatch(requestNotificationPermission());
    setStatus(nextStatus);
    return nextStatus;
  }

  return {
    status,
    isMissing: status !== null && status !== "granted",
    requestPermission,
  };
}
