const TIMESTAMPS = {
  createdAt: "2025-01-01T00:00:00.000Z",
  updatedAt: "2025-01-01T00:00:00.000Z",
};

export function buildProperty(overrides) {
  return { id: "property-1", name: "Garden flat", ...TIMESTAMPS, ...overrides };
}

export function buildMeter({ id = "meter-1", ...overrides } = {}) {
  return {
    id,
    propertyId: "property-1",
    name: "Electricity",
    type: "electricity",
    unit: "kWh",
    digits: 6,
    decimals: 1,
    anomalyThresholdPct: 50,
    billingStart: "2025-01-01",
    qrToken: `token-${id}`,
    sortIndex: 0,
    ...TIMESTAMPS,
    ...overrides,
  };
}

/** `takenAt` accepts any ISO form; a plain date is UTC midnight. */
export function buildReading({
  meterId = "meter-1",
  takenAt = "2025-01-01",
  ...overrides
} = {}) {
  const instant = new Date(takenAt);
  return {
    id: `reading-${meterId}-${instant.getTime()}`,
    meterId,
    takenAt: instant.toISOString(),
    value: "0",
    source: "manual",
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildTariff({
  meterId = "meter-1",
  validFrom = "2025-01-01",
  ...overrides
} = {}) {
  return {
    id: `tariff-${meterId}-${validFrom}`,
    meterId,
    validFrom,
    unitPrice: "0.3",
    standingChargeYear: "120",
    currency: "EUR",
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildAdvancePayment({
  meterId = "meter-1",
  validFrom = "2025-01-01",
  ...overrides
} = {}) {
  return {
    id: `advance-${meterId}-${validFrom}`,
    meterId,
    validFrom,
    monthlyAmount: "90",
    ...TIMESTAMPS,
    ...overrides,
  };
}

export function buildReminder(overrides) {
  return {
    id: "reminder-1",
    kind: "auto",
    timeOfDay: "18:00",
    nudge: true,
    ...TIMESTAMPS,
    ...overrides,
  };
}
