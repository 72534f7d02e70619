import { fireEvent, render, screen } from "@testing-library/react-native";
import { ScrollView, TextInput } from "react-native";

import FormScrollView from "./FormScrollView";

const { scrollTo } = ScrollView.prototype;

function renderWithFocusedInput({ top, height }) {
  render(
    <FormScrollView>
      <TextInput aria-label="Note" />
    </FormScrollView>,
  );
  fireEvent(screen.getByLabelText("Note"), "focus", {
    target: {
      measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 390, height),
    },
  });
}

function resizeViewport(height) {
  fireEvent(screen.root, "layout", { nativeEvent: { layout: { height } } });
}

afterEach(() => scrollTo.mockClear());

test("scrolls to a focused input that the keyboard covers", () => {
  renderWithFocusedInput({ top: 600, height: 50 });

  resizeViewport(400);

  expect(scrollTo).toHaveBeenCalledWith({ y: 306 });
});

test("does not scroll while the focused input stays visible", () => {
  renderWithFocusedInput({ top: 100, height: 50 });

  resizeViewport(400);

  expect(scrollTo).not.toHaveBeenCalled();
});

test("shows the top of an input that is taller than the viewport", () => {
  renderWithFocusedInput({ top: 600, height: 300 });

  resizeViewport(200);

  expect(scrollTo).toHaveBeenCalledWith({ y: 600 });
});
