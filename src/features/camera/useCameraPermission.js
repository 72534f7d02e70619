import { useEffect, useState } from "react";

import { useServices } from "../../context/ServicesContext";

/** Requests the permission on mount. Returns "checking", "undetermined", "granted" or "denied". */
export function useCameraPermission() {
  const { camera, crashReporter, lifecycle } = useServices();
  const [permission, setPermission] = useState("checking");

  useEffect(() => {
    async function requestPermission() {
      if ((await camera.getPermission()) === "granted") return "granted";
      setPermission("undetermined");
      return camera.requestPermission();
    }

    function handleError(error) {
      crashReporter.captureException(error);
      setPermission("denied");
    }

    requestPermission().then(setPermission, handleError);
    // The user may return from the system settings with another permission.
    return lifecycle.subscribeToForeground(() =>
      camera.getPermission().then(setPermission, handleError),
    );
  }, [camera, crashReporter, lifecycle]);

  return permission;
}
