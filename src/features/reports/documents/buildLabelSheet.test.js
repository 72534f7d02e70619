import { buildMeter, buildProperty } from "../../../../testing/builders";
import { decodeQrCodes } from "../../../../testing/decodeQrCodes";
import {
  getDocumentText,
  runDocumentTask,
} from "../../../../testing/documents";
import { buildLabelSheet } from "./buildLabelSheet";

test("encodes each meter's own link", () => {
  const meters = ["a", "b", "c"].map((id) => buildMeter({ id, qrToken: id }));

  const sheet = runDocumentTask(buildLabelSheet, {
    property: buildProperty(),
    meters,
  });

  expect(decodeQrCodes(sheet)).toEqual([
    "meterblick://meter/a",
    "meterblick://meter/b",
    "meterblick://meter/c",
  ]);
});

test("names the meter, its property and its number", () => {
  const sheet = runDocumentTask(buildLabelSheet, {
    property: buildProperty(),
    meters: [buildMeter({ number: "A1" })],
  });

  expect(getDocumentText(sheet)).toContain("Electricity Garden flat No. A1");
});

test.each(["DE", "US"])(
  "fits twelve labels on the paper of region %s",
  (regionCode) => {
    const meters = Array.from({ length: 13 }, (_, index) =>
      buildMeter({ id: `meter-${index}` }),
    );

    const sheet = runDocumentTask(
      buildLabelSheet,
      { property: buildProperty(), meters },
      { regionCode },
    );

    const pages = getDocumentText(sheet)
      .split(/Page \d+ of/)
      .slice(1);
    expect(pages.map((page) => page.match(/Scan to open/g).length)).toEqual([
      12, 1,
    ]);
  },
);

test("escapes names and meter numbers", () => {
  const text = "<img src=x>";

  const { html } = runDocumentTask(buildLabelSheet, {
    property: buildProperty({ name: text }),
    meters: [buildMeter({ name: text, number: text })],
  });

  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=x&gt;");
});
