import { render, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { pressControl } from "../../../testing/userActions";
import App from "../../App";
import DocumentActions from "./DocumentActions";

function* createEndlessTask() {
  while (true) yield 0.5;
}

test("cancels a long build without output or an error", async () => {
  const services = createFakeServices();
  render(
    <App services={services}>
      <DocumentActions createTask={createEndlessTask} language="en" />
    </App>,
  );

  await pressControl("Print");
  await screen.findByRole("progressbar", { value: { now: 50 } });
  await pressControl("Cancel");

  expect(
    await screen.findByRole("button", { name: "Print", disabled: false }),
  ).toBeOnTheScreen();
  expect(services.printer.getPrintedDocuments()).toEqual([]);
  expect(services.crashReporter.getCapturedErrors()).toEqual([]);
});
