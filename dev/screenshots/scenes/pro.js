const paywall = {
  sample: "household",
  entitlement: "none",
  route: ["Paywall"],
};

async function purchaseWithBehavior({ evaluate, page, press, t }, behavior) {
  await page.getByRole("radio").first().waitFor();
  await evaluate(
    ({ services }, value) => services.billing.setBehavior(value),
    behavior,
  );
  await press(t("pro.startTrial"));
}

module.exports = [
  { ...paywall, name: "pro-offer" },
  {
    ...paywall,
    name: "pro-blocked",
    route: ["Paywall", { reason: "reading" }],
    height: 1400,
  },
  { ...paywall, name: "pro-expired", entitlement: "expired" },
  {
    ...paywall,
    name: "pro-loading",
    beforeStart: ({ services }) => services.billing.setBehavior("slow"),
  },
  {
    ...paywall,
    name: "pro-unavailable",
    beforeStart: ({ services }) => services.billing.setBehavior("fail"),
  },
  {
    ...paywall,
    name: "pro-slow",
    async run(driver) {
      await purchaseWithBehavior(driver, "slow");
      await driver.page.getByText(driver.t("pro.notices.slow")).waitFor();
    },
  },
  {
    ...paywall,
    name: "pro-cancelled",
    run: (driver) => purchaseWithBehavior(driver, "cancel"),
  },
  {
    ...paywall,
    name: "pro-pending",
    run: (driver) => purchaseWithBehavior(driver, "pending"),
  },
  {
    ...paywall,
    name: "pro-success",
    run: (driver) => purchaseWithBehavior(driver, "succeed"),
  },
  {
    ...paywall,
    name: "pro-nothing-to-restore",
    run: ({ press, t }) => press(t("pro.restore")),
  },
  { ...paywall, name: "pro-active", entitlement: "active" },
  {
    ...paywall,
    name: "pro-renewal-unconfirmed",
    beforeStart: ({ services }) => {
      services.billing.getEntitlement = async () => ({
        status: "active",
        plan: "monthly",
        expiresAt: services.clock.getNow().toISOString(),
        willRenew: true,
      });
    },
  },
  {
    ...paywall,
    name: "pro-reminder-denied",
    entitlement: "trial",
    settings: { trialReminder: true },
    beforeStart: ({ services }) => services.notifier.setPermission("denied"),
  },
  { name: "pro-banner", sample: "household", entitlement: "none" },
  { name: "legal-privacy", route: ["Privacy"] },
  { name: "legal-terms", route: ["Terms"] },
];
