import { getDeviceSettings } from "./deviceSettings";

test("preselects the first supported language and the device's currency", () => {
  const locale = { languageCodes: ["fr", "de", "en"], currencyCode: "CHF" };

  expect(getDeviceSettings(locale, ["en", "de"])).toEqual({
    language: "de",
    currency: "CHF",
  });
});

test("preselects English and euros for an unsupported locale", () => {
  const locale = { languageCodes: ["ja"], currencyCode: "JPY" };

  expect(getDeviceSettings(locale, ["en", "de"])).toEqual({
    language: "en",
    currency: "EUR",
  });
});
