import { configure } from "@testing-library/react-native";
import { NativeModules } from "react-native";
import { setUpTests } from "react-native-reanimated";

jest.mock("react-native-worklets", () =>
  require("react-native-worklets/src/mock"),
);
jest.mock("react-native-nitro-modules", () => ({
  NitroModules: { createHybridObject: () => ({}) },
  getHostComponent: (name) => name,
}));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders no row until it has measured its native views.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 100 }),
  };
});

// The preset ends each native animation on a timer, after which the tab view
// and the toast would update their state outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode = () => {};

setUpTests();
configure({ asyncUtilTimeout: 15_000 });
