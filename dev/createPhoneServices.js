import { createAuthPersistence } from "../src/services/authPersistence";
import { createDeviceServices } from "../src/services/createDeviceServices";
import { createEmulatorBackend } from "./emulators/createEmulatorBackend";

/** The real device services, with the backend pointed at the Firebase emulators. */
export function createPhoneServices() {
  return {
    ...createDeviceServices(),
    backend: createEmulatorBackend({ persistence: createAuthPersistence() }),
  };
}
