import * as Sentry from "@sentry/react-native";

/**
 * Keeps the error's type and stack trace. Its message goes, because decimal.js,
 * Yup and `JSON.parse` quote their input; `extra` holds a thrown plain object.
 */
function redactEvent({ breadcrumbs, extra, message, ...event }) {
  const values = event.exception?.values?.map((exception) => ({
    ...exception,
    value: "[redacted]",
  }));
  return { ...event, exception: { values } };
}

/** Starts Sentry, which then captures unhandled errors. Without `dsn`, nothing is sent. */
export function createCrashReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN) {
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    // Each of these sends requests when no error has occurred.
    enableAutoSessionTracking: false,
    enableAppHangTracking: false,
    sendClientReports: false,
  });

  return {
    captureException(error) {
      Sentry.captureException(error);
    },
  };
}
