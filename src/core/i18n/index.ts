import { createInstance } from "i18next";

import { en } from "./locales/en";

export const i18n = createInstance();

// With `initAsync: false` and bundled resources, `init` completes before it returns.
void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
