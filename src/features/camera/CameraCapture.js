import { useTranslation } from "react-i18next";

import Button from "../../../components/Button";
import CameraScreen from "./CameraScreen";
import ConfirmValueSheet from "./ConfirmValueSheet";
import FullScreenModal from "./FullScreenModal";
import { useRecognition } from "./useRecognition";

const FRAME_ASPECT_RATIO = 3;
const NOTICE_TONES = {
  sideways: "warning",
  notFound: "warning",
  failed: "error",
};

function getNotice(status, t) {
  const tone = NOTICE_TONES[status];
  return (
    tone && {
      tone,
      title: t(`camera.${status}.title`),
      message: t(`camera.${status}.message`),
    }
  );
}

/**
 * A full-screen modal that reads `register` for a reading at the Date
 * `takenAt`. `onConfirm` receives a decimal string.
 */
export default function CameraCapture({
  meter,
  register,
  takenAt,
  onConfirm,
  onManualEntry,
  onClose,
}) {
  const { t } = useTranslation();
  const { status, value, startRecognition, resetRecognition } = useRecognition({
    meter,
    register,
    takenAt,
  });
  const isBusy = status === "recognizing";
  const isConfirming = status === "proposed";
  const registerKey = meter.hasNightRegister ? register.name : "single";
  const manualEntryProps = {
    icon: "keyboard-outline",
    label: t("camera.capture.manualEntry"),
    onPress: onManualEntry,
  };

  return (
    <>
      <FullScreenModal isCovered={isConfirming} onClose={onClose}>
        <CameraScreen
          title={meter.name}
          purpose={t("camera.capture.purpose")}
          hint={
            isBusy
              ? t("camera.capture.recognizing")
              : t(`camera.capture.hints.${registerKey}`)
          }
          notice={getNotice(status, t)}
          frameAspectRatio={FRAME_ASPECT_RATIO}
          isBusy={isBusy}
          fallback={<Button {...manualEntryProps} />}
          footer={<Button variant="neutral" {...manualEntryProps} />}
          onCapture={startRecognition}
          onClose={onClose}
        />
      </FullScreenModal>
      {isConfirming && (
        <ConfirmValueSheet
          meter={meter}
          title={t(`camera.confirm.titles.${registerKey}`)}
          proposedValue={value}
          onConfirm={onConfirm}
          onRetake={resetRecognition}
        />
      )}
    </>
  );
}
