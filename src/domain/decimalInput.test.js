import { parseDecimalInput } from "./decimalInput";

test.each([
  ["12.5", "de", "12.5"],
  ["12,5", "en", "12.5"],
  ["0.953", "de", "0.953"],
  ["11,245", "de", "11.245"],
  [",5", "de", "0.5"],
  ["90.", "en", "90"],
  ["1,234.5", "de", "1234.5"],
  ["1.234,5", "en", "1234.5"],
  ["1.234.567", "de", "1234567"],
  [" 1 234,50 ", "de", "1234.5"],
])("parses %j in %s as %s", (text, language, expected) => {
  expect(parseDecimalInput(text, language)).toEqual({ value: expected });
});

test.each([
  ["3.500", "de"],
  ["3,500", "en"],
])("reports %j in %s as ambiguous", (text, language) => {
  expect(parseDecimalInput(text, language)).toEqual({
    error: "ambiguousNumber",
  });
});

test.each(["abc", "-1", "1e3", "1.2.3", "."])("rejects %j", (text) => {
  expect(parseDecimalInput(text, "en")).toEqual({ error: "notANumber" });
});

test("reports blank text as required", () => {
  expect(parseDecimalInput("  ", "en")).toEqual({ error: "required" });
});
