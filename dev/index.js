import { registerRootComponent } from "expo";

import SceneHost from "./screenshots/SceneHost";

registerRootComponent(SceneHost);
