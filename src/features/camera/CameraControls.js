import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import Icon from "../../../components/Icon";
import Touchable from "../../../components/Touchable";
import { useColors } from "../../hooks/useColors";
import { radii, spacing } from "../../theme/metrics";

const ZOOM_LEVELS = [0, 1, 2];

function TorchButton({ isOn, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Touchable
      role="switch"
      aria-label={t("camera.torch")}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={[
        styles.sideButton,
        { backgroundColor: isOn ? colors.warning : colors.neutralContainer },
      ]}
    >
      <Icon
        name="flashlight"
        size={26}
        color={isOn ? "cameraBackground" : "onCamera"}
      />
    </Touchable>
  );
}

function ZoomButton({ level, onChange }) {
  const { t } = useTranslation();
  const colors = useColors();
  const nextLevel = (level + 1) % ZOOM_LEVELS.length;

  return (
    <Touchable
      aria-label={nextLevel === 0 ? t("camera.zoomOut") : t("camera.zoomIn")}
      onPress={() => onChange(nextLevel)}
      style={[styles.sideButton, { backgroundColor: colors.neutralContainer }]}
    >
      <Icon
        name={
          nextLevel === 0 ? "magnify-minus-outline" : "magnify-plus-outline"
        }
        size={26}
        color="onCamera"
      />
      <View style={styles.dots}>
        {ZOOM_LEVELS.map((dotLevel) => (
          <View
            key={dotLevel}
            style={[
              styles.dot,
              {
                backgroundColor:
                  dotLevel <= level ? colors.onCamera : colors.inputBorder,
              },
            ]}
          />
        ))}
      </View>
    </Touchable>
  );
}

function ShutterButton({ isReady, isBusy, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <Touchable
      aria-label={t("camera.capture.shutter")}
      aria-busy={isBusy}
      isDisabled={!isReady || isBusy}
      onPress={onPress}
      style={[styles.shutter, { borderColor: colors.onCamera }]}
    >
      <View
        style={[styles.shutterCenter, { backgroundColor: colors.onCamera }]}
      >
        {isBusy && (
          <ActivityIndicator aria-hidden color={colors.cameraBackground} />
        )}
      </View>
    </Touchable>
  );
}

/** Torch and zoom, with a shutter between them if `shutter` is `{ isReady, isBusy, onPress }`. */
export default function CameraControls({
  isTorchOn,
  zoomLevel,
  shutter,
  onTorchChange,
  onZoomChange,
}) {
  return (
    <View style={styles.controls}>
      <TorchButton isOn={isTorchOn} onChange={onTorchChange} />
      {shutter && <ShutterButton {...shutter} />}
      <ZoomButton level={zoomLevel} onChange={onZoomChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-evenly",
  },
  sideButton: {
    width: 56,
    height: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  dots: { flexDirection: "row", gap: 3 },
  dot: { width: 4, height: 4, borderRadius: radii.round },
  shutter: {
    width: 80,
    height: 80,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radii.round,
  },
  shutterCenter: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
});
