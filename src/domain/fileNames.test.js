import { buildFileName } from "./fileNames";

test("joins the parts with hyphens", () => {
  expect(buildFileName(["Meterblick", "Zähler Küche"], "csv")).toBe(
    "Meterblick-Zähler-Küche.csv",
  );
});

test("removes path separators and URI delimiters", () => {
  expect(buildFileName(["../HT/NT #1?"], "csv")).toBe("HT-NT-1.csv");
});

test("truncates a part to 40 characters", () => {
  expect(buildFileName(["x".repeat(80), "2025"], "pdf")).toBe(
    `${"x".repeat(40)}-2025.pdf`,
  );
});
