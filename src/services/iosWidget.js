import { createWidget } from "expo-widgets";

import IosWidget from "../features/widget/IosWidget";
import { createWidgetPalettes } from "../features/widget/widgetPalettes";

const SF_SYMBOLS_BY_METER_TYPE = {
  electricity: "bolt.fill",
  gas: "flame.fill",
  water: "drop.fill",
  districtHeating: "thermometer.medium",
  heatingOil: "cylinder.fill",
  heatCostAllocator: "heater.vertical.fill",
};

function getSymbol({ meterType, isFeedIn }) {
  if (isFeedIn) return "sun.max.fill";
  return SF_SYMBOLS_BY_METER_TYPE[meterType] ?? "gauge.medium";
}

/** The "Next reading" widget. WidgetKit advances through the timeline by itself. */
export function createIosWidget() {
  const widget = createWidget("NextReading", IosWidget);

  return {
    async updateTimeline(timeline) {
      widget.updateTimeline(
        timeline.map(({ date, content }) => ({
          date,
          props: {
            ...content,
            symbol: getSymbol(content),
            palettes: createWidgetPalettes(content),
          },
        })),
      );
    },
  };
}
