import { act, render, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { pressControl } from "../../../testing/userActions";
import App from "../../App";
import DocumentActions from "./DocumentActions";

jest.useFakeTimers();

function* createSlowTask() {
  jest.advanceTimersByTime(1000);
  yield 0.5;
}

test("cancels a long build without output or an error", async () => {
  const services = createFakeServices();
  render(
    <App services={services}>
      <DocumentActions createTask={createSlowTask} language="en" />
    </App>,
  );

  await pressControl("Print");
  await screen.findByRole("progressbar", { value: { now: 50 } });
  await pressControl("Cancel");
  await act(() => jest.runOnlyPendingTimersAsync());

  expect(
    await screen.findByRole("button", { name: "Print", disabled: false }),
  ).toBeOnTheScreen();
  expect(services.printer.getPrintedDocuments()).toEqual([]);
  expect(services.crashReporter.getCapturedErrors()).toEqual([]);
});
