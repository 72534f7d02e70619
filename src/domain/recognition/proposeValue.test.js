import * as fc from "fast-check";

import { buildWords, getProposal } from "../../../testing/recognizedWords";

const GAS_METER = { type: "gas", unit: "m3", digits: 5, decimals: 3 };
const ELECTRICITY_METER = { digits: 6, decimals: 1 };

describe("digits", () => {
  test.each([
    ["inserts the decimal mark", "00286412", "286.412"],
    ["joins separately recognised drums", "0 0 2 8 6 4 1 2", "286.412"],
    ["joins the black and the red digits", "00286 , 412 m³", "286.412"],
    ["accepts a decimal comma", "00286,412", "286.412"],
    ["corrects O, I and l", "OO28l4I2", "281.412"],
    ["removes drum edges", "0|0|2|8|6|4|1|2", "286.412"],
    ["removes the edges of the counter window", "[00286412]—m³", "286.412"],
    ["does not read the 3 of m3 as a digit", "0028641m3", "286.41"],
    ["accepts a misread superscript of m³", "00286412m²", "286.412"],
    ["accepts the black digits alone", "00286", "286"],
    [
      "truncates a decimal that the meter does not record",
      "002864129",
      "286.412",
    ],
    ["accepts a display without leading zeros", "286.412 m³", "286.412"],
  ])("%s", (_title, text, expected) => {
    expect(getProposal(text, { meter: GAS_METER })).toBe(expected);
  });

  test.each(["48.213,6 kWh", "48,213.6 kWh"])(
    "removes the thousands separator of %s",
    (text) => {
      expect(getProposal(text, { meter: ELECTRICITY_METER })).toBe("48213.6");
    },
  );

  test("joins the drums of a tilted counter in any recognition order", () => {
    const words = buildWords("0 0 2 8 6 4 1 2", {
      centerY: 100,
      slope: 0.2,
    }).reverse();

    expect(getProposal(words, { meter: GAS_METER })).toBe("286.412");
  });

  test("does not join small print beside the counter", () => {
    const words = [
      ...buildWords("00286"),
      ...buildWords("16", { x: 240, height: 20 }),
    ];

    expect(getProposal(words, { meter: GAS_METER })).toBe("286");
  });

  test.each(["", "kWh", "OIL", "0 0 2 B 6 4 1 2 m³", "6412", "123456789012"])(
    "proposes nothing for %j",
    (text) => {
      expect(getProposal(text, { meter: GAS_METER })).toBeNull();
    },
  );

  test("ignores a full-length number in small print for a first reading", () => {
    expect(
      getProposal(buildWords("55512345", { height: 40 }), { meter: GAS_METER }),
    ).toBeNull();
  });

  test("ignores a number outside the frame", () => {
    expect(
      getProposal(buildWords("00286412", { centerY: 340 }), {
        meter: GAS_METER,
      }),
    ).toBeNull();
  });

  test("prefers the row nearest to the frame's centre for a first reading", () => {
    const words = [
      ...buildWords("77712345", { centerY: 40 }),
      ...buildWords("00286412"),
    ];

    expect(getProposal(words, { meter: GAS_METER })).toBe("286.412");
  });
});

describe("earlier readings", () => {
  const meter = ELECTRICITY_METER;
  const readings = [
    { takenAt: "2025-01-01", value: "47850" },
    { takenAt: "2025-02-01", value: "48080.4" },
  ];

  test("prefers the number nearest to the expected value", () => {
    const words = [
      ...buildWords("0495000"),
      ...buildWords("0482136", { centerY: 250 }),
    ];

    expect(getProposal(words, { meter, readings })).toBe("48213.6");
  });

  test("locates the decimal mark when the leading zero is missed", () => {
    expect(getProposal("482136", { meter, readings })).toBe("48213.6");
  });

  test("keeps the meter's format after a reading of 0", () => {
    expect(getProposal("000120", { meter, readings: [{ value: "0" }] })).toBe(
      "120",
    );
  });

  test("proposes nothing below the previous reading", () => {
    expect(getProposal("0432136", { meter, readings })).toBeNull();
  });

  test("proposes nothing far above the expected value", () => {
    expect(getProposal("0982136", { meter, readings })).toBeNull();
  });

  test("proposes a lower value after a rollover", () => {
    expect(
      getProposal("0000100", { meter, readings: [{ value: "999990" }] }),
    ).toBe("10");
  });
});

describe("tanks and allocators", () => {
  const tank = {
    type: "heatingOil",
    unit: "l",
    digits: 5,
    decimals: 0,
    measurementMode: "tankLevel",
    tankCapacity: "3000",
    tankLevelUnit: "l",
  };

  test.each([
    ["a lower level", "1850 l", "1850"],
    ["a higher level after a delivery", "2200L", "2200"],
    ["a level with a thousands separator", "2.200 Liter", "2200"],
    ["nothing above the capacity", "3500 l", null],
    ["nothing for a level in centimetres", "120 cm", null],
    ["nothing for the scale of a dial", "500      1000      1500 l", null],
  ])("proposes %s", (_title, text, expected) => {
    expect(
      getProposal(text, { meter: tank, readings: [{ value: "2000" }] }),
    ).toBe(expected);
  });

  test("proposes the percentage for a tank that is read in percent", () => {
    expect(
      getProposal("1950 l 65 %", {
        meter: { ...tank, tankLevelUnit: "percent" },
      }),
    ).toBe("65");
  });

  test("proposes an allocator's short value after its yearly reset", () => {
    const meter = {
      type: "heatCostAllocator",
      unit: "units",
      digits: 5,
      decimals: 0,
    };

    expect(getProposal("12", { meter, readings: [{ value: "850" }] })).toBe(
      "12",
    );
  });
});

describe("properties", () => {
  test("recovers any counter value, however its drums are split into words", () => {
    const drums = fc.array(fc.tuple(fc.nat(9), fc.constantFrom("", " ")), {
      minLength: 8,
      maxLength: 8,
    });

    fc.assert(
      fc.property(drums, (parts) => {
        const text = parts.flat().join("");
        const expected = Number(text.replaceAll(" ", "")) / 1000;
        expect(getProposal(text, { meter: GAS_METER })).toBe(String(expected));
      }),
      { seed: 1 },
    );
  });

  test("proposes only digits that were recognised", () => {
    const texts = fc.string({
      unit: fc.constantFrom(..."0123456789 .,-/V"),
      maxLength: 20,
    });

    fc.assert(
      fc.property(texts, (text) => {
        const proposal =
          getProposal(text, {
            meter: GAS_METER,
            readings: [{ value: "100" }],
          }) ?? "";
        expect(text.replace(/\D/g, "")).toContain(proposal.replace(".", ""));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
