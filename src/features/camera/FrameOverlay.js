import { StyleSheet } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { useColors } from "../../hooks/useColors";
import { radii } from "../../theme/metrics";

const RADIUS = radii.lg;

function buildRoundedRectanglePath({ x, y, width, height }) {
  const arc = `A${RADIUS} ${RADIUS} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + RADIUS} ${y}`,
    `H${right - RADIUS} ${arc} ${right} ${y + RADIUS}`,
    `V${bottom - RADIUS} ${arc} ${right - RADIUS} ${bottom}`,
    `H${x + RADIUS} ${arc} ${x} ${bottom - RADIUS}`,
    `V${y + RADIUS} ${arc} ${x + RADIUS} ${y} Z`,
  ].join(" ");
}

/** Dims the preview around a centred frame. `color` is the name of a colour token. */
export default function FrameOverlay({ previewSize, frameSize, color }) {
  const colors = useColors();
  const { width, height } = previewSize;
  const frame = {
    ...frameSize,
    x: (width - frameSize.width) / 2,
    y: (height - frameSize.height) / 2,
  };

  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={`M0 0 H${width} V${height} H0 Z ${buildRoundedRectanglePath(frame)}`}
        fill={colors.cameraScrim}
        fillRule="evenodd"
      />
      <Rect
        {...frame}
        rx={RADIUS}
        fill="none"
        stroke={colors[color]}
        strokeWidth={3}
      />
    </Svg>
  );
}
