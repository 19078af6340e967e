import deleteIcon from "@iconify-icons/material-symbols/delete-outline-rounded";
import renameIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import moreIcon from "@iconify-icons/material-symbols/more-vert";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NameDialog } from "@/components/fields/NameDialog";
import { useWorldState, useWorldStore } from "@/context/world";
import type { World } from "@/domain/world/rows";
import { MAX_WORLD_NAME_LENGTH } from "@/domain/world/worlds";
import { formatRelativeTime } from "@/locales/formatTime";
import { Card } from "@/ui/Card";
import { CheckMark } from "@/ui/Checkbox";
import { ConfirmDialog } from "@/ui/ConfirmDialog";
import { IconButton } from "@/ui/IconButton";
import { Menu } from "@/ui/Menu";
import { Row } from "@/ui/Row";
import { spacing } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { getWorldName } from "./worldName";

export function WorldCard({ world }: { world: World }): ReactElement {
  const { t } = useTranslation("settings");
  const { switchWorld, renameWorld, deleteWorld } = useWorldStore().getState();
  const isActive = useWorldState((state) => state.activeWorldId === world.id);
  const [overlay, setOverlay] = useState<"menu" | "rename" | "delete" | null>(null);
  const name = getWorldName(world);
  const closeOverlay = (): void => setOverlay(null);

  async function activateWorld(): Promise<void> {
    if (!isActive && (await switchWorld(world.id))) showToast(t("worlds.switched", { name }));
  }

  async function saveName(nextName: string): Promise<void> {
    if (await renameWorld(world.id, nextName)) closeOverlay();
  }

  async function confirmDelete(): Promise<void> {
    if (await deleteWorld(world.id)) showToast(t("worlds.deleted"));
  }

  return (
    <Card highlight={isActive ? "accent" : undefined} style={styles.card}>
      <Row
        role="radio"
        aria-checked={isActive}
        haptic="selection"
        title={name}
        detail={isActive ? t("worlds.active") : t("worlds.lastUsed", { time: formatRelativeTime(world.openedAt) })}
        leading={<CheckMark checked={isActive} />}
        onPress={() => void activateWorld()}
        style={styles.row}
      />
      <IconButton
        icon={moreIcon}
        variant="text"
        label={t("worlds.actions", { name })}
        onPress={() => setOverlay("menu")}
      />
      <Menu
        isOpen={overlay === "menu"}
        onClose={closeOverlay}
        title={name}
        items={[
          { label: t("worlds.rename"), icon: renameIcon, onPress: () => setOverlay("rename") },
          { label: t("worlds.delete"), icon: deleteIcon, destructive: true, onPress: () => setOverlay("delete") },
        ]}
      />
      {overlay === "rename" && (
        <NameDialog
          title={t("worlds.renameTitle")}
          initialName={name}
          label={t("worlds.name")}
          maxLength={MAX_WORLD_NAME_LENGTH}
          onSave={saveName}
          onClose={closeOverlay}
        />
      )}
      <ConfirmDialog
        isOpen={overlay === "delete"}
        destructive
        title={t("worlds.deleteTitle")}
        message={t("worlds.deleteMessage", { name })}
        confirmLabel={t("worlds.deleteConfirm")}
        onConfirm={() => void confirmDelete()}
        onClose={closeOverlay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: spacing.xs },
  row: { flex: 1 },
});
