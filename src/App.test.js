import { act, render, screen } from "@testing-library/react-native";

import { createFakeServices } from "../dev/fakes/createFakeServices";
import { pauseTask } from "../dev/pauseTask";
import { seedStorage } from "../dev/seedStorage";
import { renderApp, restartApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";
import App from "./App";

async function changePreference(title, option) {
  await pressControl("Settings", "tab");
  await pressControl(title);
  await pressControl(option, "radio");
}

test("hides the splash screen once the first screen is ready", async () => {
  const { services } = await renderApp();

  expect(services.systemUi.getState().isSplashVisible).toBe(false);
});

test("keeps the chosen language over the device's after a restart", async () => {
  const { services } = await renderApp();
  await changePreference("Language", "Deutsch");

  await restartApp(services);

  expect(screen.getByRole("tab", { name: "Einstellungen" })).toBeOnTheScreen();
});

test("applies the dark theme to text", async () => {
  await renderApp();

  await changePreference("Theme", "Dark");

  expect(screen.getByRole("heading", { name: "Settings" })).toHaveStyle({
    color: "#F8FAFC",
  });
});

test("applies the chosen theme to native views", async () => {
  const { services } = await renderApp();

  await changePreference("Theme", "Dark");

  expect(services.systemUi.getState().theme).toBe("dark");
});

test("shows the date of the last backup in Settings", async () => {
  await renderApp({
    settings: { lastBackupAt: "2025-05-04T10:00:00.000Z" },
    initialUrl: "meterblick://settings",
  });

  expect(screen.getByText("Last backup created 4 May 2025")).toBeOnTheScreen();
});

describe("a slow load", () => {
  async function startSlowLoad() {
    const services = createFakeServices();
    await seedStorage(services, {});
    const resumeLoad = pauseTask(services.storage, "getString");
    render(<App services={services} />);
    await act(async () => {});
    return { services, resumeLoad };
  }

  test("shows its progress", async () => {
    await startSlowLoad();

    expect(
      screen.getByRole("progressbar", { name: "Opening your data" }),
    ).toBeOnTheScreen();
  });

  test("ends on Home", async () => {
    const { resumeLoad } = await startSlowLoad();

    await act(async () => resumeLoad());

    expect(
      await screen.findByRole("heading", { name: "Meters" }),
    ).toBeOnTheScreen();
  });

  test("ends on the screen of a link that arrived in the meantime", async () => {
    const { services, resumeLoad } = await startSlowLoad();
    await act(async () => services.links.receiveUrl("meterblick://settings"));

    await act(async () => resumeLoad());

    expect(
      await screen.findByRole("heading", { name: "Settings" }),
    ).toBeOnTheScreen();
  });
});

describe("after a render error", () => {
  const error = new Error("Render failed");
  let isFailing;

  function FailingChild() {
    if (isFailing) throw error;
    return null;
  }

  async function renderFailingApp() {
    const services = createFakeServices();
    render(
      <App services={services}>
        <FailingChild />
      </App>,
    );
    await screen.findByText("Something went wrong");
    return services;
  }

  beforeEach(() => {
    isFailing = true;
    jest.spyOn(console, "error").mockImplementation(() => {});
  });

  afterEach(() => console.error.mockRestore());

  test("reports the error", async () => {
    const services = await renderFailingApp();

    expect(services.crashReporter.getCapturedErrors()).toEqual([error]);
  });

  test("shows the app again on retry", async () => {
    await renderFailingApp();
    isFailing = false;

    await pressControl("Try again");

    expect(
      await screen.findByRole("button", { name: "Get started" }),
    ).toBeOnTheScreen();
  });
});
