import { useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import EmptyState from "../../../components/EmptyState";
import Screen from "../../../components/Screen";
import { useServices } from "../../context/ServicesContext";
import ThemeProvider from "../../theme/ThemeProvider";
import { useCameraPermission } from "./useCameraPermission";
import Viewfinder from "./Viewfinder";

/**
 * Shows the Viewfinder, or why there is none. `purpose` says what the camera is
 * needed for, and `fallback` is the Button that continues without it.
 */
export default function CameraScreen({
  title,
  purpose,
  fallback,
  onClose,
  ...viewfinderProps
}) {
  const { t } = useTranslation();
  const { links } = useServices();
  const permission = useCameraPermission();
  const [isUnavailable, setIsUnavailable] = useState(false);

  if (permission === "granted" && !isUnavailable) {
    return (
      <ThemeProvider preference="dark">
        <Viewfinder
          title={title}
          onClose={onClose}
          onError={() => setIsUnavailable(true)}
          {...viewfinderProps}
        />
      </ThemeProvider>
    );
  }

  return (
    <Screen title={title} isModal onBack={onClose}>
      {permission === "undetermined" && (
        <EmptyState
          icon="camera-outline"
          title={t("camera.asking.title")}
          message={purpose}
        >
          {fallback}
        </EmptyState>
      )}
      {permission === "denied" && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title={t("camera.denied.title")}
          message={t("camera.denied.message", { purpose })}
        >
          {fallback}
          <Button
            variant="tonal"
            icon="cog-outline"
            label={t("common.openSettings")}
            onPress={() => links.openSettings()}
          />
        </EmptyState>
      )}
      {permission === "granted" && (
        <EmptyState
          icon="camera-off-outline"
          tone="error"
          title={t("camera.unavailable.title")}
          message={t("camera.unavailable.message")}
        >
          {fallback}
          <Button
            variant="tonal"
            icon="refresh"
            label={t("common.retry")}
            onPress={() => setIsUnavailable(false)}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
