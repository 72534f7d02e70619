import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useSelector, useStore } from "react-redux";

import { calculateBillTotals } from "../../domain/forecast/billTotals";
import { selectBill, selectBillInputs } from "../../redux/forecastSelectors";

const BATCH_SIZE = 25;

/**
 * Forecasts all active meters in batches while the screen has focus, so that
 * hundreds of meters do not block input. `result` is the latest complete
 * `calculateBillTotals`, or null before the first; `progress` runs from 0 to 1.
 */
export function useBillTotals() {
  const store = useStore();
  const inputs = useSelector(selectBillInputs);
  const [progress, setProgress] = useState(0);
  const [result, setResult] = useState(null);

  useFocusEffect(
    useCallback(() => {
      const { meters } = inputs;
      const bills = [];
      let timeoutId;

      function calculateBatch() {
        for (const meter of meters.slice(
          bills.length,
          bills.length + BATCH_SIZE,
        )) {
          bills.push(selectBill(store.getState(), meter.id));
        }
        if (bills.length === meters.length) {
          setResult(calculateBillTotals(bills));
          return;
        }
        setProgress(bills.length / meters.length);
        timeoutId = setTimeout(calculateBatch);
      }

      calculateBatch();
      return () => clearTimeout(timeoutId);
    }, [inputs, store]),
  );

  return { progress, result };
}
