import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from "react-native-android-widget";

import { getDeviceSettings } from "../domain/deviceSettings";
import AndroidWidget from "../features/widget/AndroidWidget";
import { createWidgetPalettes } from "../features/widget/widgetPalettes";
import { LANGUAGES } from "../i18n/i18n";
import { createEmptyWidgetContent } from "../redux/widgetSelectors";
import { openMmkv } from "../storage/openMmkv";
import { createLocale } from "./locale";

const TIMELINE_KEY = "timeline";

function readCurrentContent(storage) {
  const json = storage.getString(TIMELINE_KEY);
  if (!json) {
    // The widget was added before the app's first start.
    const { language } = getDeviceSettings(
      createLocale().getLocale(),
      LANGUAGES,
    );
    return createEmptyWidgetContent({ language, hasMeters: false });
  }

  const timeline = JSON.parse(json);
  return (
    timeline.findLast(({ date }) => Date.parse(date) <= Date.now()) ??
    timeline[0]
  ).content;
}

function renderCurrentContent(storage, { height }) {
  const content = readCurrentContent(storage);
  const { light, dark } = createWidgetPalettes(content);
  return {
    light: <AndroidWidget content={content} palette={light} height={height} />,
    dark: <AndroidWidget content={content} palette={dark} height={height} />,
  };
}

/**
 * The "Next reading" widget. Android has no timeline, so a periodic headless
 * task draws the stored entry that is current. That task mounts no component:
 * call this function at the top level of the entry file.
 */
export function createAndroidWidget() {
  const storage = openMmkv("widget");
  registerWidgetTaskHandler(async ({ renderWidget, widgetInfo }) =>
    renderWidget(renderCurrentContent(storage, widgetInfo)),
  );

  return {
    async updateTimeline(timeline) {
      storage.set(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({
        widgetName: "NextReading",
        renderWidget: (widgetInfo) => renderCurrentContent(storage, widgetInfo),
      });
    },
  };
}
