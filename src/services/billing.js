import NetInfo from "@react-native-community/netinfo";
import { requireNativeModule } from "expo";
import { getInstallationTimeAsync } from "expo-application";
import { Platform } from "react-native";

import { openMmkv } from "../storage/openMmkv";
import { createAppStore } from "./billing/appStore";
import { createStoreBilling } from "./billing/createStoreBilling";
import { createPlayStore } from "./billing/playStore";

/** The same in both stores. Must equal PRODUCT_IDS in functions/purchases/products.js. */
export const PRODUCT_IDS = {
  yearly: "meterblick_pro_yearly",
  monthly: "meterblick_pro_monthly",
};

function createPlatformStore(nativeModule) {
  if (Platform.OS === "ios")
    return createAppStore({ nativeModule, productIds: PRODUCT_IDS });

  return createPlayStore({
    nativeModule,
    productIds: PRODUCT_IDS,
    storage: openMmkv("billing"),
    getNow: () => new Date(),
    checkIsOnline: async () =>
      (await NetInfo.fetch()).isInternetReachable === true,
  });
}

/** An installation before the date `legacyFreeBefore` keeps the free tier; unset means none does. */
export function createBilling(
  legacyFreeBefore = process.env.EXPO_PUBLIC_LEGACY_FREE_BEFORE,
) {
  const nativeModule = requireNativeModule("StoreBilling");

  return createStoreBilling({
    nativeModule,
    store: createPlatformStore(nativeModule),
    checkIsLegacyInstall: async () =>
      Boolean(legacyFreeBefore) &&
      (await getInstallationTimeAsync()) < new Date(legacyFreeBefore),
  });
}
