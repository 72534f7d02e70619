import { calculateYearlySaving } from "./calculateYearlySaving";

test("rounds a saving of 44.99% down, so that it is never overstated", () => {
  const offers = [
    { plan: "yearly", price: "66.01" },
    { plan: "monthly", price: "10" },
  ];

  expect(calculateYearlySaving(offers).toString()).toBe("44");
});
