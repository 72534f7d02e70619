import { screen } from "@testing-library/react-native";

import { renderApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";

async function checkIsTouchCaptured(elapsedMs) {
  await renderApp({ initialUrl: "meterblick://settings" });
  const getNow = jest.spyOn(performance, "now").mockReturnValue(0);
  await pressControl("Language");
  getNow.mockReturnValue(elapsedMs);

  let view = screen.getByRole("button", { name: "Dismiss" });
  while (!view.props.onStartShouldSetResponderCapture) view = view.parent;
  return view.props.onStartShouldSetResponderCapture();
}

test("keeps the second tap of a double tap from its controls", async () => {
  expect(await checkIsTouchCaptured(150)).toBe(true);
});

test("passes a later tap to its controls", async () => {
  expect(await checkIsTouchCaptured(300)).toBe(false);
});
