import { StyleSheet, View } from "react-native";
import { Circle, Path, Rect, Svg } from "react-native-svg";

import CounterCells, {
  listCounterCells,
} from "../../../components/CounterCells";
import MeterIcon from "../../../components/MeterIcon";
import { useColors } from "../../hooks/useColors";

const WIDTH = 288;
const HEIGHT = 208;
const GROUND_Y = 200;
const ICON_RADIUS = 22;

const COUNTER_CELLS = listCounterCells({ digits: 4, decimals: 1 }, "842", "7");
const BAR_HEIGHTS = [42, 36, 29, 23, 18];
const SUPPLY_LINES = [
  { type: "electricity", x: 36, y: 52, path: "M36 74v26q0 14 14 14h28" },
  { type: "gas", x: 250, y: 40, path: "M250 62v36q0 14-14 14h-26" },
  { type: "water", x: 262, y: 156, path: "M240 156h-30" },
];

/** A house with a counter and falling usage, supplied with electricity, gas and water. */
export default function WelcomeIllustration() {
  const colors = useColors();

  return (
    <View aria-hidden style={styles.canvas}>
      <Svg
        width={WIDTH}
        height={HEIGHT}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d={`M56 ${GROUND_Y}A118 118 0 1 1 232 ${GROUND_Y}Z`}
          fill={colors.primary}
          opacity={0.12}
        />
        {SUPPLY_LINES.map(({ type, path }) => (
          <Path
            key={type}
            d={path}
            stroke={colors[`${type}Bar`]}
            strokeWidth={3}
            strokeDasharray="1 7"
          />
        ))}
        {SUPPLY_LINES.map(({ type, x, y }) => (
          <Circle
            key={type}
            cx={x}
            cy={y}
            r={ICON_RADIUS + 2}
            fill={colors[`${type}Bar`]}
          />
        ))}
        <Rect
          x={176}
          y={36}
          width={16}
          height={34}
          rx={3}
          fill={colors.primary}
        />
        <Path
          d={`M78 82l66-52 66 52V${GROUND_Y}H78Z`}
          fill={colors.surface}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path d="M68 88l76-60 76 60" stroke={colors.primary} strokeWidth={11} />
        <Circle cx={144} cy={70} r={9} fill={colors.electricityBar} />
        {BAR_HEIGHTS.map((height, index) => (
          <Rect
            key={height}
            x={92 + index * 22}
            y={GROUND_Y - 12 - height}
            width={16}
            height={height}
            rx={4}
            fill={colors.primary}
            opacity={1 - index * 0.15}
          />
        ))}
        <Rect
          x={22}
          y={140}
          width={30}
          height={46}
          rx={15}
          fill={colors.successBar}
        />
        <Path
          d={`M37 168V${GROUND_Y}M8 ${GROUND_Y}H280`}
          stroke={colors.inputBorder}
          strokeWidth={3}
        />
      </Svg>
      <View style={styles.counter}>
        <CounterCells
          cells={COUNTER_CELLS}
          cellWidth={20}
          cellHeight={32}
          gap={2}
        />
      </View>
      {SUPPLY_LINES.map(({ type, x, y }) => (
        <View
          key={type}
          style={[styles.icon, { left: x - ICON_RADIUS, top: y - ICON_RADIUS }]}
        >
          <MeterIcon meter={{ type }} size={ICON_RADIUS * 2} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { alignSelf: "center", width: WIDTH, height: HEIGHT },
  counter: {
    position: "absolute",
    top: 98,
    left: 0,
    right: 0,
    alignItems: "center",
  },
  icon: { position: "absolute" },
});
