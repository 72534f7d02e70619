import { buildMeter, buildReading } from "../../../testing/builders";
import { collectText } from "../../../testing/collectText";
import { serializeReadingsCsv } from "./serializeReadingsCsv";

function exportLines(readingFields, language = "en") {
  const readings = [
    buildReading({
      takenAt: "2025-03-01T17:05:00Z",
      value: "1234.5",
      ...readingFields,
    }),
  ];
  const series = [{ meter: buildMeter(), propertyName: "Flat", readings }];
  return collectText((appendText) =>
    serializeReadingsCsv(series, { language }, appendText),
  ).split("\r\n");
}

test("writes a byte order mark and the five base columns first", () => {
  expect(exportLines({ note: "Moved in" })).toEqual([
    "\uFEFFmeter_name,meter_type,date,value,note,property,meter_number,unit,digits,decimals,meter_id",
    "Electricity,electricity,2025-03-01T17:05:00+00:00,1234.5,Moved in,Flat,,kWh,6,1,meter-1",
    "",
  ]);
});

test("writes semicolons and decimal commas in German", () => {
  expect(exportLines({}, "de")[1]).toContain(";1234,5;");
});

test("writes the local time with its offset", () => {
  setTimeZone("Europe/Berlin");

  expect(exportLines()[1]).toContain("2025-03-01T18:05:00+01:00");
});

test("appends only the transition columns that are used", () => {
  const [header, line] = exportLines({
    transition: { kind: "reset", finalValue: "900" },
  });

  expect(header).toMatch(/,meter_id,transition,reset_final_value$/);
  expect(line).toMatch(/,meter-1,reset,900$/);
});

test.each(["=1+1", "+49", "-5", "@A1", " =1", "'=1"])(
  "keeps the note %j as text in a spreadsheet",
  (note) => {
    expect(exportLines({ note })[1]).toContain(`,"'${note}",`);
  },
);
