import { registerRootComponent } from "expo";

import App from "./src/App";
import { createDeviceServices } from "./src/services/createDeviceServices";

// At module level, because Android starts the widget's task without mounting the app.
const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
