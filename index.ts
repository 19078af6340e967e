import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/app/App";
import { expoServices } from "@/services/expo/expoServices";

void preventAutoHideAsync();

registerRootComponent(() => createElement(App, { services: expoServices }));
