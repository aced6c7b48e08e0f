import { registerRootComponent } from "expo";

import { host } from "@/features/Widget/services/host";
import { App } from "@/shell/App";

registerRootComponent(App);
// Android runs this file for a widget key too, with no screen.
host?.register?.();
