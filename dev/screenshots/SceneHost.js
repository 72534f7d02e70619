import { useEffect, useState } from "react";
import { Dimensions } from "react-native";

import App from "../../src/App";
import AppProbe from "../AppProbe";
import { createFakeServices } from "../fakes/createFakeServices";
import { pauseTask } from "../pauseTask";
import { SAMPLE_CREATORS } from "../sampleData/sampleCreators";
import { seedStorage } from "../seedStorage";

/** Lets the screenshot runner start the app with fresh fakes, through `globalThis.sceneHost`. */
export default function SceneHost() {
  const [app, setApp] = useState(null);

  useEffect(() => {
    let startCount = 0;
    const host = {
      pauseTask,
      async prepareScene({
        now,
        sample,
        records,
        settings,
        entitlement,
        fontScale,
      }) {
        setApp(null);
        Dimensions.get("window").fontScale = fontScale;
        host.services = createFakeServices({
          now,
          entitlement,
          locale: {
            languageCodes: [settings.language],
            regionCode: "DE",
            currencyCode: "EUR",
          },
        });
        host.store = null;
        host.navigation = null;
        await seedStorage(host.services, {
          records: sample && SAMPLE_CREATORS[sample](new Date(now)),
          settings,
        });
        await seedStorage(host.services, { records, settings });
      },
      startApp() {
        // React Navigation would restore the previous scene's route from the URL.
        globalThis.history.replaceState(null, "", "/");
        startCount += 1;
        setApp(
          <App key={startCount} services={host.services}>
            <AppProbe onReady={(handles) => Object.assign(host, handles)} />
          </App>,
        );
      },
    };
    globalThis.sceneHost = host;
  }, []);

  return app;
}
