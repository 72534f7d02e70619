import { buildWords, getProposal } from "../../../testing/recognizedWords";
import { MAIN_REGISTER, NIGHT_REGISTER } from "../readings/registers";

function buildRows(upperText, lowerText) {
  return [
    ...buildWords(upperText, { centerY: 90 }),
    ...buildWords(lowerText, { centerY: 210 }),
  ];
}

describe("nameplate text", () => {
  test.each([
    "230 V",
    "230V~",
    "3x230/400 V",
    "50 Hz",
    "10(60) A",
    "10000 imp/kWh",
    "000450 W",
    "2019",
    "31.12.2024",
    "1.8.0",
    "16.7.0 000450",
    "Nr. 0054321",
    "EN 1359",
    "CE M19 0102",
    "12 : 45",
    "OIL 1",
  ])("ignores %j although its digits are in range", (text) => {
    expect(getProposal(text, { readings: [{ value: "1" }] })).toBeNull();
  });

  test("ignores the meter number", () => {
    const words = buildRows("1234567", "0482136");

    expect(getProposal(words, { meter: { number: "1234567" } })).toBe(
      "48213.6",
    );
  });

  test("ignores the last groups of a long meter number", () => {
    expect(
      getProposal("0712 3456", { meter: { number: "1 EMH00 0712 3456" } }),
    ).toBeNull();
  });

  test("accepts a value that resembles a year when the unit follows", () => {
    expect(getProposal("2019 kWh")).toBe("2019");
  });

  test("accepts a value that resembles a year near the previous reading", () => {
    expect(getProposal("2019", { readings: [{ value: "1990" }] })).toBe("2019");
  });

  test("ignores the volume on a heat meter that counts energy", () => {
    expect(
      getProposal("001234,5 m³", {
        meter: { type: "districtHeating", unit: "kWh" },
      }),
    ).toBeNull();
  });
});

describe("a counter with an unreadable digit", () => {
  const meter = { type: "gas", unit: "m3", digits: 5, decimals: 3 };

  test.each([
    "0 0 2 E 6 4 1 2 m³",
    "0 A 2 8 6 4 1 2",
    "0 0 2 8 ? 4 1 2",
    "0028X 412 m³",
  ])("proposes nothing for %j", (text) => {
    expect(getProposal(text, { meter })).toBeNull();
  });

  test("proposes the digits before an unreadable last decimal", () => {
    expect(getProposal("0 0 2 8 6 4 1 E", { meter })).toBe("286.41");
  });
});

test.each([
  ["a display's segment test", "888888.8 kWh", {}],
  ["the factor of a dial", "0,0001 m³", { unit: "m3" }],
  ["an allocator's billing date", "31.12", { type: "heatCostAllocator" }],
  ["an allocator's year-end value", "M 900", { type: "heatCostAllocator" }],
])("ignores %s", (_name, text, meter) => {
  expect(getProposal(text, { meter })).toBeNull();
});

describe("registers", () => {
  const bidirectionalRows = buildRows("1.8.0 012345 kWh", "2.8.0 006789 kWh");
  const dayAndNightMeter = { hasNightRegister: true };

  test.each(["1.8.0 012345", "1.8.0012345kWh", "1-0:1.8.0 012345"])(
    "separates the register code from the value in %j",
    (text) => {
      expect(getProposal(text)).toBe("12345");
    },
  );

  test("proposes register 1.8.0 for a consumption meter", () => {
    expect(getProposal(bidirectionalRows)).toBe("12345");
  });

  test("proposes register 2.8.0 for a feed-in meter", () => {
    expect(getProposal(bidirectionalRows, { meter: { isFeedIn: true } })).toBe(
      "6789",
    );
  });

  test.each([
    ["HT", MAIN_REGISTER, "12345"],
    ["NT", NIGHT_REGISTER, "6789"],
  ])("finds a register by the label %s", (_label, register, expected) => {
    const words = buildRows("HT 012345", "NT 006789");

    expect(getProposal(words, { meter: dayAndNightMeter, register })).toBe(
      expected,
    );
  });

  test("finds the night value in register 1.8.1 by its previous reading", () => {
    const words = buildRows("1.8.2 012345", "1.8.1 006789");
    const readings = [{ value: "12000", nightValue: "6500" }];

    expect(
      getProposal(words, {
        meter: dayAndNightMeter,
        readings,
        register: NIGHT_REGISTER,
      }),
    ).toBe("6789");
  });

  test("ignores the total of a meter with day and night registers", () => {
    expect(
      getProposal("1.8.0 019134 kWh", { meter: dayAndNightMeter }),
    ).toBeNull();
  });
});
