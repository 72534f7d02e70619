import { StyleSheet } from "react-native";
import QRCode from "react-native-qrcode-svg";
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from "react-native-svg";

const COUNTER = { x: 58, y: 392, width: 244, height: 60 };
const BARCODE_WIDTHS = [..."2113121132112311213211312112"].map(Number);

function PlateText(props) {
  return (
    <Text fill="#2B3138" fontFamily="sans-serif" fontSize={12} {...props} />
  );
}

function Drums({ digits, decimalCount }) {
  const drumWidth = COUNTER.width / digits.length;

  return [...digits].map((digit, index) => {
    const x = COUNTER.x + index * drumWidth;
    const isDecimal = index >= digits.length - decimalCount;
    return (
      <G key={index}>
        <Rect
          {...COUNTER}
          x={x}
          width={drumWidth + 0.5}
          fill={isDecimal ? "#B3261E" : "#15181C"}
        />
        <Rect
          x={x + 3}
          y={400}
          width={drumWidth - 6}
          height={44}
          rx={3}
          fill="url(#drum)"
        />
        <PlateText
          x={x + drumWidth / 2}
          y={433}
          fill="#F4F1E8"
          fontSize={31}
          textAnchor="middle"
        >
          {digit}
        </PlateText>
      </G>
    );
  });
}

function Face({ digits, decimalCount, unit }) {
  return (
    <>
      <Drums digits={digits} decimalCount={decimalCount} />
      <PlateText x={308} y={428} fontSize={16} fontWeight="bold">
        {unit}
      </PlateText>
      <Rect x={90} y={492} width={210} height={12} rx={6} fill="#15181C" />
      <Rect x={98} y={496} width={194} height={4} fill="#AEB3B8" />
      <Rect x={170} y={496} width={30} height={4} fill="#C62828" />
      <PlateText x={195} y={530} textAnchor="middle">
        3×230/400 V · 10(60) A · 50 Hz · 2019
      </PlateText>
      {BARCODE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={132 + index * 4.5}
          y={544}
          width={width}
          height={24}
          fill="#2B3138"
        />
      ))}
      <PlateText x={195} y={586} textAnchor="middle" fontWeight="bold">
        Nr. 1234567
      </PlateText>
    </>
  );
}

function Label() {
  return (
    <G transform="translate(110 337)">
      <Rect x={-14} y={-14} width={198} height={198} rx={6} fill="#FFFFFF" />
      <QRCode value="meterblick://meter/token-electricity" size={170} />
    </G>
  );
}

/** Draws a drum meter on a wall. The counter or the QR label is centred, like the framing box. */
export default function MeterDrawing({ hasLabel, ...counter }) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id="wall" cx="50%" cy="48%" r="70%">
          <Stop offset="0" stopColor="#B9B2A4" />
          <Stop offset="1" stopColor="#4A463F" />
        </RadialGradient>
        <LinearGradient id="plate" x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#F3F2EC" />
          <Stop offset="1" stopColor="#C5C7C2" />
        </LinearGradient>
        <LinearGradient id="drum" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#000000" />
          <Stop offset="0.5" stopColor="#3A3F46" />
          <Stop offset="1" stopColor="#000000" />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={844} fill="url(#wall)" />
      <Rect x={140} y={680} width={22} height={170} fill="#2E3033" />
      <Rect x={228} y={680} width={22} height={170} fill="#2E3033" />
      <Rect x={44} y={600} width={302} height={110} rx={14} fill="#1A1C20" />
      <Rect x={14} y={220} width={362} height={410} rx={44} fill="#24272C" />
      <Rect
        x={36}
        y={244}
        width={318}
        height={362}
        rx={26}
        fill="url(#plate)"
      />
      <Circle cx={60} cy={270} r={6} fill="#8A8F94" />
      <Circle cx={330} cy={270} r={6} fill="#8A8F94" />
      {hasLabel ? <Label /> : <Face {...counter} />}
    </Svg>
  );
}
