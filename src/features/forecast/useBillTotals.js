import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { calculateBillTotals } from "../../domain/forecast/billTotals";
import { mapItems } from "../../domain/tasks";
import { selectBill, selectBillInputs } from "../../redux/forecastSelectors";
import { runTaskAsync, TaskCancelledError } from "../../utils/runTaskAsync";

/**
 * Forecasts all active meters in time slices while the screen has focus, so
 * that hundreds of meters do not block input. `result` is the latest complete
 * `calculateBillTotals`, or null before the first; `progress` runs from 0 to 1.
 */
export function useBillTotals() {
  const store = useStore();
  const inputs = useSelector(selectBillInputs);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const state = store.getState();
      // A tab regains focus before it renders the changes made while it was hidden.
      if (selectBillInputs(state) !== inputs) return undefined;

      const controller = new AbortController();
      const task = mapItems(inputs.meters, ({ id }) => selectBill(state, id));

      runTaskAsync(task, { signal: controller.signal, onProgress: setProgress })
        .then((bills) => setResult(calculateBillTotals(bills)))
        .catch((error) => {
          if (!(error instanceof TaskCancelledError)) throw error;
        });
      return () => controller.abort();
    }, [inputs, store]),
  );

  return { progress, result };
}
