import { screen, waitFor } from "@testing-library/react-native";

import { selectAllRecords } from "../src/redux/recordSelectors";
import { pressControl } from "./userActions";

/** Presses a form's save button, waits until the form has closed, and returns all records. */
export async function saveForm(store, label = "Save") {
  await pressControl(label);
  await waitFor(() => expect(screen.queryByText(label)).not.toBeOnTheScreen());
  return selectAllRecords(store.getState());
}
