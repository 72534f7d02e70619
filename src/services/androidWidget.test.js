import { waitFor } from "@testing-library/react-native";
import { AppRegistry } from "react-native";
import { AndroidWidget as nativeModule } from "react-native-android-widget/lib/commonjs/AndroidWidget";

import { createAndroidWidget } from "./androidWidget";

jest.mock("react-native-android-widget/lib/commonjs/AndroidWidget", () => ({
  AndroidWidget: {
    getWidgetInfo: async () => [{ widgetId: 7, height: 180 }],
    drawWidgetById: jest.fn(),
  },
}));

const CONTENT = {
  title: "Gas",
  meterType: "gas",
  url: "meterblick://reading/gas",
};
const TIMELINE = [
  {
    date: new Date("2025-12-01T00:00:00Z"),
    content: { ...CONTENT, caption: "Reading due" },
  },
  {
    date: new Date("2025-12-02T00:00:00Z"),
    content: { ...CONTENT, caption: "Overdue since" },
  },
];

const registerHeadlessTask = jest
  .spyOn(AppRegistry, "registerHeadlessTask")
  .mockImplementation(() => {});

async function runHeadlessTask(widgetAction) {
  const [, getTask] = registerHeadlessTask.mock.lastCall;
  await getTask()({
    widgetAction,
    widgetName: "NextReading",
    widgetId: 7,
    height: 180,
  });
}

function getDrawnTexts() {
  const [{ light }] = nativeModule.drawWidgetById.mock.lastCall;
  return light.children.map(({ props }) => props.text).filter(Boolean);
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2025-12-01T12:00:00Z") }));

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test("draws a light and a dark widget that open the entry's link", async () => {
  await createAndroidWidget().updateTimeline(TIMELINE);

  await waitFor(() => expect(nativeModule.drawWidgetById).toHaveBeenCalled());
  const clickProps = {
    clickAction: "OPEN_URI",
    clickActionData: { uri: "meterblick://reading/gas" },
  };
  expect(nativeModule.drawWidgetById.mock.lastCall).toMatchObject([
    {
      light: { props: { ...clickProps, backgroundColor: "#FFFFFF" } },
      dark: { props: { ...clickProps, backgroundColor: "#1E293B" } },
    },
    "NextReading",
    7,
  ]);
});

test.each([
  ["2025-11-30T12:00:00Z", "Reading due"],
  ["2025-12-01T23:59:00Z", "Reading due"],
  ["2025-12-02T00:20:00Z", "Overdue since"],
])("the periodic task at %s draws %s", async (now, expectedCaption) => {
  await createAndroidWidget().updateTimeline(TIMELINE);
  jest.setSystemTime(new Date(now));

  await runHeadlessTask("WIDGET_UPDATE");

  expect(getDrawnTexts()).toEqual(["Gas", expectedCaption]);
});

test("draws the empty state before the app's first start", async () => {
  createAndroidWidget();

  await runHeadlessTask("WIDGET_ADDED");

  expect(getDrawnTexts()).toEqual([
    "No meters yet",
    "Tap to add your first meter.",
  ]);
});
