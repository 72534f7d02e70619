import { act, render, screen, waitFor } from "@testing-library/react-native";

import AppProbe from "../dev/AppProbe";
import { createFakeServices } from "../dev/fakes/createFakeServices";
import { seedStorage } from "../dev/seedStorage";
import App from "../src/App";

/** Renders the app on whatever `services.storage` holds. Returns `{ services, store, navigation }`. */
export async function startApp(services) {
  const app = { services };
  render(
    <App services={services}>
      <AppProbe onReady={(handles) => Object.assign(app, handles)} />
    </App>,
  );
  await waitFor(() => {
    expect(screen.queryAllByText(/./)).not.toHaveLength(0);
    expect(screen.queryByText("Opening your data")).not.toBeOnTheScreen();
  });
  await act(async () => {});
  return app;
}

/** Closes the app and starts it again on the same storage. */
export function restartApp(services) {
  screen.unmount();
  return startApp(services);
}

/**
 * Renders the real navigator and store with fakes, for an onboarded user.
 * `records` is shaped like `upserts`, `route` is `[name, params]`, and
 * `services` replaces single fakes. The other options go to `createFakeServices`.
 */
export async function renderApp({
  records,
  settings,
  route,
  services: serviceOverrides,
  ...fakeOptions
} = {}) {
  const services = { ...createFakeServices(fakeOptions), ...serviceOverrides };
  await seedStorage(services, { records, settings });

  const app = await startApp(services);
  if (route) await act(async () => app.navigation.navigate(...route));
  return app;
}
