import { NavigationContext } from "@react-navigation/native";
import { renderHook } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";

import { useAndroidBack } from "./useAndroidBack";

jest.replaceProperty(Platform, "OS", "android");
const addEventListener = jest.spyOn(BackHandler, "addEventListener");

function pressBack({ isFocused }) {
  const onBack = jest.fn();
  renderHook(() => useAndroidBack(onBack), {
    wrapper: ({ children }) => (
      <NavigationContext value={{ isFocused: () => isFocused }}>
        {children}
      </NavigationContext>
    ),
  });
  const [, handleBackPress] = addEventListener.mock.lastCall;
  return { isHandled: handleBackPress(), callCount: onBack.mock.calls.length };
}

test("handles the back action on the focused screen", () => {
  expect(pressBack({ isFocused: true })).toEqual({
    isHandled: true,
    callCount: 1,
  });
});

test("leaves the back action to a screen that covers the caller's", () => {
  expect(pressBack({ isFocused: false })).toEqual({
    isHandled: false,
    callCount: 0,
  });
});
