declare namespace NodeJS {
  interface ProcessEnv {
    CHROMIUM_PATH?: string;
    PREVIEW_PORT?: string;
    HERMES_PATH?: string;
    PREVIEW_URL?: string;
  }
}
