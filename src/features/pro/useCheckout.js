import { useCallback, useEffect, useState } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "../../context/ServicesContext";
import { selectIsPro } from "../../redux/entitlementSelectors";
import { purchasePlan, restorePurchases } from "../../redux/entitlementThunks";
import { useStoreRequest } from "./useStoreRequest";

/**
 * The Paywall's offers, selection and commands. `status` describes the latest
 * `command`: a status of `useStoreRequest`, or the thunk's outcome.
 */
export function useCheckout() {
  const dispatch = useDispatch();
  const { billing } = useServices();
  const isPro = useSelector(selectIsPro);
  const [plan, selectPlan] = useState("yearly");
  const [command, setCommand] = useState(null);
  const [offersRequest, trackOffersRequest] = useStoreRequest();
  const [request, trackRequest] = useStoreRequest();

  const loadOffers = useCallback(
    () => trackOffersRequest(billing.getOffers()),
    [billing, trackOffersRequest],
  );

  useEffect(() => {
    if (!isPro) loadOffers();
  }, [isPro, loadOffers]);

  /** `nextCommand` is "purchase" or "restore". */
  function runCommand(nextCommand) {
    if (offersRequest.status === "failed") loadOffers();
    setCommand(nextCommand);
    trackRequest(
      dispatch(
        nextCommand === "purchase" ? purchasePlan(plan) : restorePurchases(),
      ),
    );
  }

  return {
    offers: offersRequest.result,
    offersStatus: offersRequest.status,
    selectedOffer: offersRequest.result?.find((offer) => offer.plan === plan),
    command,
    status: request.result ?? request.status,
    loadOffers,
    selectPlan,
    runCommand,
  };
}
