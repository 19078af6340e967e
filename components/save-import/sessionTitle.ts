import { i18n } from "@/locales/i18n";

export function getSessionTitle(sessionName: string): string {
  return sessionName.trim() || i18n.t("saveImport:save.unnamed");
}
