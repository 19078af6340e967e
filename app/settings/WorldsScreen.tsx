import addIcon from "@iconify-icons/material-symbols/add-rounded";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { NameDialog } from "@/components/fields/NameDialog";
import { WorldCard } from "@/components/settings/WorldCard";
import { useAppNavigation } from "@/context/useAppNavigation";
import { useWorldState } from "@/context/world";
import { MAX_WORLD_NAME_LENGTH } from "@/domain/world/worlds";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function WorldsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const navigation = useAppNavigation();
  const worlds = useWorldState((state) => state.worlds);
  const createWorld = useWorldState((state) => state.createWorld);
  const [isAdding, setIsAdding] = useState(false);

  async function addWorld(name: string): Promise<void> {
    if (await createWorld(name, [])) setIsAdding(false);
  }

  return (
    <Screen
      title={t("worlds.title")}
      onBack={navigation.goBack}
      scroll
      canInlineFooter
      footer={
        <Button
          label={t("worlds.add")}
          icon={addIcon}
          variant="primary"
          size="large"
          onPress={() => setIsAdding(true)}
        />
      }
    >
      <Text color="muted">{t("worlds.intro")}</Text>
      {worlds.map((world) => (
        <WorldCard key={world.id} world={world} />
      ))}
      {isAdding && (
        <NameDialog
          title={t("worlds.add")}
          initialName=""
          label={t("worlds.name")}
          maxLength={MAX_WORLD_NAME_LENGTH}
          onSave={addWorld}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
