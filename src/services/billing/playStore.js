import { addMonths } from "date-fns/addMonths";

import { Decimal } from "../../domain/decimal";

const RESPONSE_CODE = { ok: 0, userCanceled: 1, itemAlreadyOwned: 7 };
const PURCHASE_STATE_PURCHASED = 1;
const PERIOD_MONTH_COUNTS = { yearly: 12, monthly: 1 };

function isTrialOffer({ pricingPhases }) {
  const [{ priceAmountMicros, billingPeriod }] = pricingPhases;
  return (
    pricingPhases.length === 2 &&
    priceAmountMicros === "0" &&
    billingPeriod === "P1M"
  );
}

function isBasePlanOffer({ pricingPhases }) {
  return pricingPhases.length === 1;
}

function isPaid({ purchaseState }) {
  return purchaseState === PURCHASE_STATE_PURCHASED;
}

// Play gives the device the signup time but no expiry, so count periods from the signup.
function toSubscription(purchase, hadTrial, now) {
  const periodMonthCount = PERIOD_MONTH_COUNTS[purchase.plan];
  let monthCount = hadTrial ? 1 : periodMonthCount;
  while (addMonths(purchase.purchasedAtMs, monthCount) <= now)
    monthCount += periodMonthCount;

  const isTrial = hadTrial && monthCount === 1;
  return {
    status: isTrial ? "trial" : "active",
    plan: purchase.plan,
    expiresAt: addMonths(purchase.purchasedAtMs, monthCount).toISOString(),
    // A pause or a declined payment moves the renewal date of a paid period.
    isExpiryEstimated: !isTrial,
    willRenew: purchase.isAutoRenewing,
    proof: { store: "playStore", token: purchase.purchaseToken },
  };
}

/**
 * Interprets the Play Billing data of `nativeModule`. `productIds` maps a plan
 * to its product. A Play purchase does not name its offer, so `storage` records
 * whether this device bought a plan with the trial.
 */
export function createPlayStore({
  nativeModule,
  productIds,
  storage,
  getNow,
  checkIsOnline,
}) {
  async function findOffer(plan) {
    // Play returns only the offers for which the user is eligible.
    const offers = await nativeModule.getOffers(productIds[plan]);
    const offer = offers.find(isTrialOffer) ?? offers.find(isBasePlanOffer);
    if (!offer)
      throw new Error(`Product ${productIds[plan]} has no active base plan`);
    return offer;
  }

  /** The unexpired purchases, paid or pending, each with its `plan`. */
  async function listPurchases() {
    const purchases = await nativeModule.getPurchases();
    return purchases
      .map((purchase) => ({
        ...purchase,
        plan: Object.keys(productIds).find((plan) =>
          purchase.productIds.includes(productIds[plan]),
        ),
      }))
      .filter(({ plan }) => plan);
  }

  async function getOutcome() {
    return (await listPurchases()).some(isPaid) ? "purchased" : "pending";
  }

  /** Shows the purchase sheet and resolves to the response code with which it closes. */
  async function runBillingFlow(productId, offerToken) {
    let subscription;
    const update = new Promise((resolve) => {
      subscription = nativeModule.addListener("onPurchasesUpdated", resolve);
    });
    try {
      const launchCode = await nativeModule.launchBillingFlow(
        productId,
        offerToken,
      );
      return launchCode === RESPONSE_CODE.ok
        ? (await update).responseCode
        : launchCode;
    } finally {
      subscription.remove();
    }
  }

  return {
    managementUrl: "https://play.google.com/store/account/subscriptions",
    termsUrl: "https://play.google.com/about/play-terms/",

    async getOffer(plan) {
      const offer = await findOffer(plan);
      const recurringPhase = offer.pricingPhases.at(-1);
      return {
        plan,
        displayPrice: recurringPhase.formattedPrice,
        price: new Decimal(recurringPhase.priceAmountMicros)
          .dividedBy(1_000_000)
          .toString(),
        currency: recurringPhase.priceCurrencyCode,
        hasTrial: isTrialOffer(offer),
      };
    },

    async purchasePlan(plan) {
      // The plans are separate products, so Play would charge for both.
      if ((await listPurchases()).length > 0) return getOutcome();

      const offer = await findOffer(plan);
      storage.set(`hadTrial/${plan}`, String(isTrialOffer(offer)));
      const responseCode = await runBillingFlow(
        productIds[plan],
        offer.offerToken,
      );
      if (responseCode === RESPONSE_CODE.userCanceled) return "cancelled";
      if (
        responseCode !== RESPONSE_CODE.ok &&
        responseCode !== RESPONSE_CODE.itemAlreadyOwned
      ) {
        throw new Error(
          `The billing flow ended with responseCode ${responseCode}`,
        );
      }
      return getOutcome();
    },

    // `getPurchases` already covers every purchase of the Google account.
    syncPurchases: async () => "synced",

    async getSubscription() {
      const purchase = (await listPurchases()).find(isPaid);
      if (!purchase) {
        // Play answers from its cache, which cannot know of a renewal while offline.
        if (!(await checkIsOnline()))
          throw new Error("An empty purchase list is unreliable offline");
        return { status: "none" };
      }

      // Play refunds a purchase that is unacknowledged after three days. A
      // failure must not withhold Pro; the next refresh tries again.
      if (!purchase.isAcknowledged) {
        await nativeModule
          .acknowledgePurchase(purchase.purchaseToken)
          .catch(() => {});
      }
      const hadTrial =
        storage.getString(`hadTrial/${purchase.plan}`) === "true";
      return toSubscription(purchase, hadTrial, getNow());
    },
  };
}
