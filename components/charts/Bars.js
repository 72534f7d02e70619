import { useId } from "react";
import Svg, { Defs, G, Path, Pattern, Rect } from "react-native-svg";

import { useColors } from "../../src/hooks/useColors";

const MIN_BAR_HEIGHT = 2;
const MARKER_HEIGHT = 2;
const EMPTY_SLOT_HEIGHT = 4;

/**
 * Draws `bars`, right-aligned in `slotCount` equal columns. A bar is
 * `{ key, value, measuredRatio, markerValue? }`: the measured share is solid
 * and the rest hatched. `color` is the name of a colour token.
 */
export default function Bars({
  bars,
  slotCount = bars.length,
  maxValue,
  height,
  color,
  widthRatio = 0.68,
  cornerRadius = 4,
}) {
  const colors = useColors();
  const patternId = useId();
  const emptySlotCount = slotCount - bars.length;

  function toPixels(value) {
    return Math.max(
      maxValue > 0 ? (value / maxValue) * height : 0,
      MIN_BAR_HEIGHT,
    );
  }

  function getColumn(slotIndex) {
    return {
      x: `${((slotIndex + (1 - widthRatio) / 2) / slotCount) * 100}%`,
      width: `${(widthRatio / slotCount) * 100}%`,
    };
  }

  function renderEmptySlot(_item, slotIndex) {
    return (
      <Rect
        key={slotIndex}
        {...getColumn(slotIndex)}
        y={height - EMPTY_SLOT_HEIGHT}
        height={EMPTY_SLOT_HEIGHT}
        rx={EMPTY_SLOT_HEIGHT / 2}
        fill={colors.border}
      />
    );
  }

  function renderBar({ key, value, measuredRatio, markerValue }, index) {
    const column = getColumn(emptySlotCount + index);
    const barHeight = toPixels(value);
    const measuredHeight = barHeight * measuredRatio;

    return (
      <G key={key}>
        {measuredRatio < 1 && (
          <Rect
            {...column}
            y={height - barHeight + 0.5}
            height={barHeight - 1}
            rx={cornerRadius}
            fill={`url(#${patternId})`}
            stroke={colors[color]}
          />
        )}
        {measuredRatio > 0 && (
          <Rect
            {...column}
            y={height - measuredHeight}
            height={measuredHeight}
            rx={cornerRadius}
            fill={colors[color]}
          />
        )}
        {markerValue != null && (
          <Rect
            {...column}
            y={height - toPixels(markerValue)}
            height={MARKER_HEIGHT}
            rx={1}
            fill={colors.text}
            fillOpacity={0.75}
          />
        )}
      </G>
    );
  }

  return (
    <Svg width="100%" height={height}>
      <Defs>
        <Pattern
          id={patternId}
          width={6}
          height={6}
          patternUnits="userSpaceOnUse"
        >
          <Path
            d="M-1 1L1-1M0 6L6 0M5 7L7 5"
            stroke={colors[color]}
            strokeWidth={1.5}
          />
        </Pattern>
      </Defs>
      {Array.from({ length: emptySlotCount }, renderEmptySlot)}
      {bars.map(renderBar)}
    </Svg>
  );
}
