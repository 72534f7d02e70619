import { screen } from "@testing-library/react-native";

import { createFakeBackend } from "../dev/fakes/createFakeBackend";
import { renderApp } from "./renderApp";
import { createSyncedDevices } from "./syncDevices";

/** Opens the Account screen of a device that is in sync with the returned `tablet`. */
export async function renderSyncedAccount() {
  const { phone, tablet, server, serverClock } = await createSyncedDevices();
  serverClock.setNow("2025-06-01T12:00:00Z");
  const { backend, keyStore, storage } = phone.services;
  const app = await renderApp({
    route: ["Account"],
    services: { backend, keyStore, storage },
  });
  await screen.findByText("Today, 12:00");
  return { ...app, tablet, server };
}

/** Renders a signed-out device whose test login already has a phrase and a meter on the server. */
export async function renderWithExistingAccount(options) {
  const { server } = await createSyncedDevices();
  const app = await renderApp({
    ...options,
    services: { backend: createFakeBackend({ server }) },
  });
  return { ...app, server };
}
