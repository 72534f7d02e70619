import { useIsFocused } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import { parseMeterLink } from "../../domain/links/meterLink";
import CameraScreen from "./CameraScreen";

export default function QrScanScreen({ navigation }) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [hasForeignCode, setHasForeignCode] = useState(false);
  // The camera reports a code repeatedly while it stays in view.
  const hasNavigatedRef = useRef(false);

  function handleCodeScanned(text) {
    if (hasNavigatedRef.current) return;

    const qrToken = parseMeterLink(text);
    if (qrToken === null) {
      setHasForeignCode(true);
      return;
    }
    hasNavigatedRef.current = true;
    navigation.replace("MeterLink", { qrToken });
  }

  // A link or a notification can cover this screen; the camera then stops.
  if (!isFocused) return null;

  const foreignCodeNotice = {
    tone: "warning",
    title: t("camera.foreignCode.title"),
    message: t("camera.foreignCode.message"),
  };

  return (
    <CameraScreen
      title={t("camera.scan.title")}
      purpose={t("camera.scan.purpose")}
      hint={t("camera.scan.hint")}
      notice={hasForeignCode ? foreignCodeNotice : undefined}
      frameAspectRatio={1}
      fallback={
        <Button
          icon="format-list-bulleted"
          label={t("camera.scan.chooseMeter")}
          onPress={() => navigation.goBack()}
        />
      }
      onCodeScanned={handleCodeScanned}
      onClose={() => navigation.goBack()}
    />
  );
}
