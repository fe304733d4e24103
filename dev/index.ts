import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";

import { App } from "../src/App";
import { createDeviceServices } from "../src/services/createDeviceServices";
import { applyPreviewOptions } from "./applyPreviewOptions";
import { createBrowserServices } from "./browser/createBrowserServices";
import { emulatePhoneBehavior } from "./browser/emulatePhoneBehavior";

let services = createDeviceServices();

if (Platform.OS === "web") {
  emulatePhoneBehavior();
  services = applyPreviewOptions(
    createBrowserServices(services),
    new URLSearchParams(location.search),
  );
}

registerRootComponent(() => createElement(App, { services }));
