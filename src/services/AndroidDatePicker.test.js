import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, render } from "@testing-library/react-native";

import AndroidDatePicker from "./AndroidDatePicker";

jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

function renderPicker(mode) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <AndroidDatePicker
      mode={mode}
      value={new Date("2025-06-01T12:00:00Z")}
      {...handlers}
    />,
  );
  return handlers;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

function answerDialog(instant) {
  return act(async () => getOpenDialog().onValueChange({}, new Date(instant)));
}

test("confirms the chosen date", async () => {
  const { onConfirm } = renderPicker("date");

  await answerDialog("2025-03-01T12:00:00Z");

  expect(onConfirm).toHaveBeenCalledWith(new Date("2025-03-01T12:00:00Z"));
});

test("asks for the time of the chosen date in datetime mode", async () => {
  renderPicker("datetime");

  await answerDialog("2025-03-01T12:00:00Z");

  expect(getOpenDialog()).toMatchObject({
    mode: "time",
    value: new Date("2025-03-01T12:00:00Z"),
  });
});

test("cancels when the time dialog is dismissed", async () => {
  const { onCancel } = renderPicker("datetime");
  await answerDialog("2025-03-01T12:00:00Z");

  await act(async () => getOpenDialog().onDismiss());

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test("cancels when the dialog cannot open", async () => {
  const { onCancel } = renderPicker("date");

  await act(async () => getOpenDialog().onError(new Error("E_NO_ACTIVITY")));

  expect(onCancel).toHaveBeenCalledTimes(1);
});
