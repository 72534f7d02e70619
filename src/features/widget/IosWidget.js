import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Label,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  shapes,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";

/**
 * Babel turns this function into a string that the widget extension evaluates.
 * It can use its parameters and the imports above, and nothing else. WidgetKit
 * renders its placeholder with empty `props`.
 */
function IosWidget(props, environment) {
  "widget";

  const family = environment.widgetFamily;
  const isHomeScreen = family === "systemSmall";
  const palette = isHomeScreen
    ? props.palettes?.[environment.colorScheme]
    : undefined;
  const lockScreenSymbol = props.isOverdue
    ? "exclamationmark.circle.fill"
    : props.symbol;

  function renderText(field, size, weight, maxLineCount = 1) {
    const modifiers = [
      font({ size, weight }),
      lineLimit(maxLineCount),
      minimumScaleFactor(0.7),
    ];
    if (palette) modifiers.push(foregroundStyle(palette[field]));
    return props[field] ? (
      <Text modifiers={modifiers}>{props[field]}</Text>
    ) : null;
  }

  // A tinted home screen draws every opaque colour alike, which would hide what is on a fill.
  function createFill(color, shape) {
    return background(
      environment.widgetRenderingMode === "fullColor" ? color : "clear",
      shape,
    );
  }

  function renderHomeScreen() {
    // iOS 16 has no content margins of its own.
    const margin = environment.widgetContentMargins ? 0 : 16;
    return (
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[padding({ all: margin })]}
      >
        <HStack alignment="top">
          <ZStack
            modifiers={[
              frame({ width: 40, height: 40 }),
              createFill(palette.iconBackground, shapes.circle()),
            ]}
          >
            <Image systemName={props.symbol} size={18} color={palette.icon} />
          </ZStack>
          <Spacer />
          {props.badge ? (
            <ZStack
              modifiers={[
                padding({ horizontal: 8, vertical: 4 }),
                createFill(palette.badgeBackground, shapes.capsule()),
              ]}
            >
              {renderText("badge", 12, "bold")}
            </ZStack>
          ) : null}
        </HStack>
        <Spacer minLength={0} />
        {renderText("title", 16, "heavy")}
        {renderText("caption", 12, "medium", props.headline ? 1 : 2)}
        {renderText("headline", 26, "heavy")}
      </VStack>
    );
  }

  function renderCircular() {
    return (
      <ZStack>
        <AccessoryWidgetBackground />
        <VStack spacing={2} modifiers={[padding({ horizontal: 6 })]}>
          <Image systemName={lockScreenSymbol} size={18} />
          {renderText("headline", 12, "bold")}
        </VStack>
      </ZStack>
    );
  }

  function renderRectangular() {
    return (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={0}>
          <HStack spacing={4}>
            <Image systemName={lockScreenSymbol} size={12} />
            {renderText("title", 15, "bold")}
          </HStack>
          {renderText("caption", 13, "medium", props.headline ? 1 : 2)}
          {renderText("headline", 17, "heavy")}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  function renderContent() {
    if (isHomeScreen) return renderHomeScreen();
    if (family === "accessoryCircular") return renderCircular();
    if (family === "accessoryRectangular") return renderRectangular();
    return <Label title={props.summary} systemImage={lockScreenSymbol} />;
  }

  const backgroundModifier = containerBackground(
    palette?.background ?? "clear",
    "widget",
  );
  if (!props.url) return <ZStack modifiers={[backgroundModifier]} />;

  return (
    <ZStack
      modifiers={[
        accessibilityElement(),
        accessibilityLabel(props.summary),
        widgetURL(props.url),
        backgroundModifier,
      ]}
    >
      {renderContent()}
    </ZStack>
  );
}

export default IosWidget;
