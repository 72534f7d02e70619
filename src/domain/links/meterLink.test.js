import { buildMeterLink, parseMeterLink } from "./meterLink";

const QR_TOKEN = "3f2b8c1e-7a54-4d09-9c63-0b1e5f7a2d48";

test("builds an app link with the token", () => {
  expect(buildMeterLink("abc-1")).toBe("meterblick://meter/abc-1");
});

test("parses the token of a built link", () => {
  expect(parseMeterLink(buildMeterLink(QR_TOKEN))).toBe(QR_TOKEN);
});

test.each([
  "",
  QR_TOKEN,
  "https://example.com/meter/abc",
  "https://example.com/?next=meterblick://meter/abc",
  "meterblick://pro",
  "meterblick://meter/",
  "meterblick://meter/abc/def",
])("returns null for %j", (text) => {
  expect(parseMeterLink(text)).toBeNull();
});
