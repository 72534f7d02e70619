import { addDays } from "date-fns/addDays";
import { createMMKV } from "react-native-mmkv";

import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakeLifecycle } from "./fakes/createFakeLifecycle";
import { createFakeNetwork } from "./fakes/createFakeNetwork";
import { createFakeSignIn } from "./fakes/createFakeSignIn";

function createMovableClock(preferences) {
  const getDayOffset = () => preferences.getNumber("dayOffset") ?? 0;

  return {
    getDayOffset,
    getNow: () => addDays(new Date(), getDayOffset()),
    setDayOffset: (dayOffset) => preferences.set("dayOffset", dayOffset),
  };
}

/** Replaces the services that the development menu controls. `preferences` keeps its choices across reloads. */
export function addDevelopmentControls(services) {
  const preferences = createMMKV({ id: "development" });
  const clock = createMovableClock(preferences);
  const lifecycle = createFakeLifecycle();
  services.lifecycle.subscribeToForeground(lifecycle.enterForeground);

  const billing = createFakeBilling({
    clock,
    status: preferences.getString("entitlement"),
  });
  const saveEntitlement = () =>
    preferences.set("entitlement", billing.getStatus());
  billing.subscribe(saveEntitlement);

  return {
    ...services,
    billing: {
      ...billing,
      purchase: (plan) => billing.purchase(plan).finally(saveEntitlement),
    },
    clock,
    lifecycle,
    network: createFakeNetwork(),
    signIn: createFakeSignIn(),
  };
}
