import { act, screen } from "@testing-library/react-native";

import { buildBillRecords } from "../../testing/buildBillRecords";
import { buildAdvancePayment } from "../../testing/builders";
import { renderApp } from "../../testing/renderApp";
import { pressControl } from "../../testing/userActions";
import { commitRecords } from "../redux/commitThunks";

// The tab navigator sets state from a timeout, which must not fire outside act().
jest.useFakeTimers();

const ADVANCE = buildAdvancePayment({ monthlyAmount: "90" });
const RECORDS = buildBillRecords({ advancePayments: [ADVANCE] });
const RAISED_ADVANCE = {
  upserts: { advancePayments: [{ ...ADVANCE, monthlyAmount: "110" }] },
};

async function commitWhileBillsIsHidden(changes) {
  const { store } = await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://bills",
  });
  await pressControl("Settings", "tab");
  await act(() => store.dispatch(commitRecords(changes)));
}

test("does not update a hidden tab", async () => {
  await commitWhileBillsIsHidden(RAISED_ADVANCE);

  expect(
    screen.getByText("€135 to pay", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test("updates a tab when it is selected again", async () => {
  await commitWhileBillsIsHidden(RAISED_ADVANCE);

  await pressControl("Bills", "tab");

  expect(screen.getByText("€105 credit")).toBeOnTheScreen();
});

test("opens a tab whose records were removed while it was hidden", async () => {
  await commitWhileBillsIsHidden({ removals: RECORDS });

  await pressControl("Bills", "tab");

  expect(screen.getByRole("button", { name: "Add meter" })).toBeOnTheScreen();
});

test("updates the selected tab while another screen covers it", async () => {
  const { store } = await renderApp({
    records: RECORDS,
    initialUrl: "meterblick://bills",
    route: ["Bin"],
  });

  await act(() => store.dispatch(commitRecords(RAISED_ADVANCE)));

  expect(
    screen.getByText("€105 credit", { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});
