import nativeModule from "expo-widgets/build/ExpoWidgets";

import { createIosWidget } from "./iosWidget";

const mockUpdateTimeline = jest.fn();

jest.mock("expo-widgets/build/ExpoWidgets", () => ({
  Widget: jest.fn(() => ({ updateTimeline: mockUpdateTimeline })),
}));

afterEach(() => jest.clearAllMocks());

test("registers the layout as source text, under the name in the native project", () => {
  createIosWidget();

  expect(nativeModule.Widget).toHaveBeenCalledWith(
    "NextReading",
    expect.stringMatching(/^function/),
  );
});

test("passes each entry with its timestamp, symbol and both palettes", async () => {
  const content = { title: "Gas", meterType: "gas", isOverdue: true };

  await createIosWidget().updateTimeline([
    { date: new Date("2025-12-01T00:00:00Z"), content },
  ]);

  expect(mockUpdateTimeline.mock.lastCall[0]).toMatchObject([
    {
      timestamp: 1764547200000,
      props: {
        title: "Gas",
        symbol: "flame.fill",
        palettes: {
          light: { headline: "#B45309" },
          dark: { headline: "#FCD34D" },
        },
      },
    },
  ]);
});
