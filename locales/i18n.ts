import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import adviser from "./en/adviser.json";
import build from "./en/build.json";
import claims from "./en/claims.json";
import common from "./en/common.json";
import editor from "./en/editor.json";
import game from "./en/game.json";
import lookup from "./en/lookup.json";
import map from "./en/map.json";
import network from "./en/network.json";
import plans from "./en/plans.json";
import points from "./en/points.json";
import progress from "./en/progress.json";
import run from "./en/run.json";
import saveImport from "./en/saveImport.json";
import settings from "./en/settings.json";
import share from "./en/share.json";
import shell from "./en/shell.json";
import sites from "./en/sites.json";

const english = {
  adviser,
  build,
  claims,
  common,
  editor,
  game,
  lookup,
  map,
  network,
  plans,
  points,
  progress,
  run,
  saveImport,
  settings,
  share,
  shell,
  sites,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: english },
  defaultNS: "common",
  initAsync: false,
  // React Native renders plain text, so HTML escaping would corrupt player-supplied names.
  interpolation: { escapeValue: false },
});
