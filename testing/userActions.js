import { act, fireEvent, screen } from "@testing-library/react-native";

// The handler's promise is not awaited, because it may wait for a later user action.
async function fireAndFlush(element, eventName, ...eventArguments) {
  await act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });
}

/** Presses the control whose accessible name, or one of whose texts, matches `name`. */
export async function pressControl(name, role = "button") {
  await fireAndFlush(await screen.findByRole(role, { name }), "press");
}

export async function fillField(label, text) {
  await fireAndFlush(await screen.findByLabelText(label), "changeText", text);
}

/** Answers the open fake date picker. `text` is "2025-03-01", "18:00" or "2025-03-01 18:00". */
export async function pickDate(text) {
  await fillField("Date picker", text);
  await pressControl("Done");
}
