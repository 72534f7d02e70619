import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import KeyboardAvoider from "./KeyboardAvoider";

const KEYBOARD_EVENT = { endCoordinates: { screenY: 500 } };

function emitKeyboardEvents(change) {
  act(() => {
    if (Platform.OS === "ios")
      DeviceEventEmitter.emit(`keyboardWill${change}`, KEYBOARD_EVENT);
    DeviceEventEmitter.emit(`keyboardDid${change}`, KEYBOARD_EVENT);
  });
}

function renderAvoider() {
  render(<KeyboardAvoider bottomInset={20} />);
  fireEvent(screen.root, "layout", {
    nativeEvent: { layout: { height: 800 } },
  });
}

afterEach(() => emitKeyboardEvents("Hide"));

test("pads by the keyboard's overlap minus bottomInset", () => {
  renderAvoider();

  emitKeyboardEvents("Show");

  expect(screen.root).toHaveStyle({ paddingBottom: 280 });
});

test("removes the padding when the keyboard closes", () => {
  renderAvoider();
  emitKeyboardEvents("Show");

  emitKeyboardEvents("Hide");

  expect(screen.root).toHaveStyle({ paddingBottom: 0 });
});

if (Platform.OS === "android") {
  test("avoids a keyboard that the previous screen opened", () => {
    renderAvoider();
    emitKeyboardEvents("Show");

    renderAvoider();

    expect(screen.root).toHaveStyle({ paddingBottom: 280 });
  });
}
