/**
 * Runs in the page. react-native-web ignores the system text size, so this
 * applies `fontScale` to each text element as a phone would, within the
 * element's `maxFontSizeMultiplier`.
 */
function scaleText(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber"),
    );
    let fiber = element[fiberKey]?.return;
    while (fiber && typeof fiber.type !== "string") {
      const { allowFontScaling, maxFontSizeMultiplier } =
        fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      fiber = fiber.return;
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll('[class*="css-text"]')];
  const sizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = Math.min(fontScale, getMaxScale(element));
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight:
        lineHeight === "normal"
          ? lineHeight
          : `${parseFloat(lineHeight) * scale}px`,
    };
  });
  elements.forEach((element, index) =>
    Object.assign(element.style, sizes[index]),
  );
}

module.exports = { scaleText };
