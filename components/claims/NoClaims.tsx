import flagIcon from "@iconify-icons/material-symbols/flag-outline-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";

export function NoClaims(): ReactElement {
  const { t } = useTranslation("claims");
  const navigation = useAppNavigation();
  return (
    <EmptyState icon={flagIcon} title={t("screen.empty.title")} message={t("screen.empty.message")}>
      <Button variant="primary" label={t("screen.empty.action")} onPress={() => navigation.openTab("map")} />
    </EmptyState>
  );
}
