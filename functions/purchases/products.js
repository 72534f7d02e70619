// Must equal PRODUCT_IDS in src/services/billing.js; functions/ is deployed on its own.
const PRODUCT_IDS = {
  yearly: "meterblick_pro_yearly",
  monthly: "meterblick_pro_monthly",
};

/** Returns "yearly", "monthly", or undefined for a product that does not grant Pro. */
function findPlan(productId) {
  return Object.keys(PRODUCT_IDS).find(
    (plan) => PRODUCT_IDS[plan] === productId,
  );
}

module.exports = { findPlan, PRODUCT_IDS };
