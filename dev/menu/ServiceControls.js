import { useState } from "react";

import SectionTitle from "../../components/SectionTitle";
import SegmentedControl from "../../components/SegmentedControl";
import { useServices } from "../../src/context/ServicesContext";
import { TEST_LOGINS } from "../testLogins";

const PERMISSIONS = ["granted", "denied", "undetermined"];

function ServiceControl({ title, values, initialValue, onChange }) {
  const { lifecycle } = useServices();
  const [value, setValue] = useState(initialValue);

  // The app reads the clock and the permissions again when it enters the foreground.
  function handleChange(nextValue) {
    setValue(nextValue);
    onChange(nextValue);
    lifecycle.enterForeground();
  }

  return (
    <>
      <SectionTitle title={title} />
      <SegmentedControl
        label={title}
        options={values.map((option) => ({
          value: option,
          label: String(option),
        }))}
        value={value}
        onChange={handleChange}
      />
    </>
  );
}

/** On a phone the camera and the notifier are real, and the system settings control their permissions. */
export default function ServiceControls() {
  const { billing, camera, clock, network, notifier, signIn } = useServices();

  return (
    <>
      <ServiceControl
        title="Entitlement"
        values={["none", "trial", "active", "expired", "legacyFree"]}
        initialValue={billing.getStatus()}
        onChange={billing.setStatus}
      />
      <ServiceControl
        title="Billing"
        values={["succeed", "cancel", "pending", "slow", "fail"]}
        initialValue={billing.getBehavior()}
        onChange={billing.setBehavior}
      />
      <ServiceControl
        title="Clock offset in days"
        values={[0, 1, 3, 31, 365]}
        initialValue={clock.getDayOffset()}
        onChange={clock.setDayOffset}
      />
      <ServiceControl
        title="Network"
        values={["online", "offline"]}
        initialValue={network.isOnline() ? "online" : "offline"}
        onChange={(value) => network.setOnline(value === "online")}
      />
      <ServiceControl
        title="Test login"
        values={TEST_LOGINS.map((login) => login.email)}
        initialValue={signIn.getLogin().email}
        onChange={(email) =>
          signIn.setLogin(TEST_LOGINS.find((login) => login.email === email))
        }
      />
      <ServiceControl
        title="Sign-in"
        values={["succeed", "cancel", "slow", "fail"]}
        initialValue={signIn.getBehavior()}
        onChange={signIn.setBehavior}
      />
      {camera.setPermission && (
        <ServiceControl
          title="Set camera permission"
          values={PERMISSIONS}
          onChange={camera.setPermission}
        />
      )}
      {notifier.setPermission && (
        <ServiceControl
          title="Set notification permission"
          values={PERMISSIONS}
          onChange={notifier.setPermission}
        />
      )}
    </>
  );
}
