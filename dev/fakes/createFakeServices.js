import { createFakeBackend } from "./createFakeBackend";
import { createFakeBilling } from "./createFakeBilling";
import { createFakeCamera } from "./createFakeCamera";
import { createFakeClock } from "./createFakeClock";
import { createFakeCrashReporter } from "./createFakeCrashReporter";
import { createFakeDigitRecognizer } from "./createFakeDigitRecognizer";
import { createFakeFiles } from "./createFakeFiles";
import { createFakeHaptics } from "./createFakeHaptics";
import { createFakeKeyStore } from "./createFakeKeyStore";
import { createFakeLifecycle } from "./createFakeLifecycle";
import { createFakeLinks } from "./createFakeLinks";
import { createFakeNetwork } from "./createFakeNetwork";
import { createFakeNotifier } from "./createFakeNotifier";
import { createFakePrinter } from "./createFakePrinter";
import { createFakeRandom } from "./createFakeRandom";
import { createFakeSignIn } from "./createFakeSignIn";
import { createFakeStorage } from "./createFakeStorage";
import { createFakeSystemUi } from "./createFakeSystemUi";
import { createFakeTextSharer } from "./createFakeTextSharer";
import { createFakeWidget } from "./createFakeWidget";
import FakeAppleSignInButton from "./FakeAppleSignInButton";
import FakeDatePicker from "./FakeDatePicker";

const DEFAULT_LOCALE = {
  languageCodes: ["en"],
  regionCode: "DE",
  currencyCode: "EUR",
};

/** Returns an in-memory fake for every service, for screen tests and screenshots. */
export function createFakeServices({
  now = "2025-06-01T12:00:00.000Z",
  entitlement = "active",
  locale = DEFAULT_LOCALE,
  initialUrl,
} = {}) {
  const clock = createFakeClock(now);

  return {
    AppleSignInButton: FakeAppleSignInButton,
    appVersion: "1.0.0",
    backend: createFakeBackend({ clock }),
    billing: createFakeBilling({ clock, status: entitlement }),
    camera: createFakeCamera(),
    clock,
    crashReporter: createFakeCrashReporter(),
    DatePicker: FakeDatePicker,
    digitRecognizer: createFakeDigitRecognizer(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    keyStore: createFakeKeyStore(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(initialUrl),
    locale: { getLocale: () => locale },
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    printer: createFakePrinter(),
    random: createFakeRandom(),
    signIn: createFakeSignIn(),
    storage: createFakeStorage(),
    systemUi: createFakeSystemUi(),
    textSharer: createFakeTextSharer(),
    widget: createFakeWidget(),
  };
}
