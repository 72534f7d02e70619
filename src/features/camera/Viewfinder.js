import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../../components/AppText";
import IconButton from "../../../components/IconButton";
import { useServices } from "../../context/ServicesContext";
import { useColors } from "../../hooks/useColors";
import { MIN_TOUCH_SIZE, spacing } from "../../theme/metrics";
import CameraControls from "./CameraControls";
import FrameOverlay from "./FrameOverlay";
import ViewfinderMessage from "./ViewfinderMessage";

// A share of the preview's height. The rest holds the message and the controls.
const MAX_FRAME_HEIGHT = 0.3;

function calculateFrameSize(previewSize, aspectRatio) {
  const width = Math.min(
    previewSize.width - 2 * spacing.lg,
    previewSize.height * MAX_FRAME_HEIGHT * aspectRatio,
  );
  return { width, height: width / aspectRatio };
}

/**
 * The live camera with a centred frame. With `onCapture` it has a shutter, which
 * passes `{ takePhoto, frameSize, previewSize }`. `footer` follows the controls.
 */
export default function Viewfinder({
  title,
  hint,
  notice,
  frameAspectRatio,
  isBusy,
  footer,
  onCapture,
  onCodeScanned,
  onError,
  onClose,
}) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const previewRef = useRef(null);
  const [previewSize, setPreviewSize] = useState(windowSize);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoomLevel, setZoomLevel] = useState(0);
  const frameSize = calculateFrameSize(previewSize, frameAspectRatio);

  function handleShutterPress() {
    onCapture({
      takePhoto: previewRef.current.takePhoto,
      frameSize,
      previewSize,
    });
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setPreviewSize(nativeEvent.layout)}
      style={[
        styles.viewfinder,
        { backgroundColor: colors.cameraBackground, gap: frameSize.height },
      ]}
    >
      <camera.Preview
        ref={previewRef}
        isTorchOn={isTorchOn}
        zoomLevel={zoomLevel}
        onReady={() => setIsReady(true)}
        onError={onError}
        onCodeScanned={onCodeScanned}
      />
      <FrameOverlay
        previewSize={previewSize}
        frameSize={frameSize}
        color={notice?.tone ?? (isBusy ? "primary" : "onCamera")}
      />
      <View style={styles.top}>
        <View style={[styles.header, { marginTop: insets.top }]}>
          <IconButton
            icon="close"
            label={t("camera.close")}
            color="onCamera"
            onPress={onClose}
          />
          <AppText
            role="heading"
            variant="subheading"
            color="onCamera"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        <ViewfinderMessage hint={hint} notice={notice} />
      </View>
      <View style={styles.bottom}>
        <View style={[styles.actions, { marginBottom: insets.bottom }]}>
          <CameraControls
            isTorchOn={isTorchOn}
            zoomLevel={zoomLevel}
            shutter={
              onCapture && { isReady, isBusy, onPress: handleShutterPress }
            }
            onTorchChange={setIsTorchOn}
            onZoomChange={setZoomLevel}
          />
          {footer}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1 },
  top: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", padding: spacing.xs },
  title: { flex: 1, marginRight: MIN_TOUCH_SIZE },
  bottom: { flex: 1, justifyContent: "flex-end" },
  actions: { gap: spacing.lg, padding: spacing.lg },
});
