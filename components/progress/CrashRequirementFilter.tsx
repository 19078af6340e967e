import anyIcon from "@iconify-icons/material-symbols/apps";
import powerIcon from "@iconify-icons/material-symbols/bolt-rounded";
import itemIcon from "@iconify-icons/material-symbols/key-rounded";
import freeIcon from "@iconify-icons/material-symbols/lock-open-outline-rounded";
import filterIcon from "@iconify-icons/material-symbols/tune-rounded";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ItemGlyph } from "@/components/game/Glyph";
import { useGame } from "@/context/world";
import { getItem } from "@/domain/game/lookups";
import { listRequirementOptions, type CrashSite, type RequirementFilter } from "@/domain/progress/crashSites";
import { Chip } from "@/ui/Chip";
import { ICON_TILE_SIZE, IconTile } from "@/ui/IconTile";
import { Menu } from "@/ui/Menu";

const ICON_BY_KIND = { any: anyIcon, none: freeIcon, power: powerIcon, item: itemIcon };

interface CrashRequirementFilterProps {
  sites: readonly CrashSite[];
  value: RequirementFilter;
  onChange: (value: RequirementFilter) => void;
}

export function CrashRequirementFilter({ sites, value, onChange }: CrashRequirementFilterProps): ReactElement {
  const { t } = useTranslation("progress");
  const game = useGame();
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => (isOpen ? listRequirementOptions(sites) : []), [isOpen, sites]);
  const getLabel = ({ kind, itemId }: RequirementFilter): string =>
    itemId === undefined ? t(`crashSites.requirement.${kind}`) : getItem(game, itemId).name;
  return (
    <>
      <Chip
        role="button"
        label={getLabel(value)}
        icon={filterIcon}
        selected={value.kind === "any" ? undefined : true}
        onPress={() => setIsOpen(true)}
      />
      <Menu
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t("crashSites.requirement.title")}
        items={options.map(({ filter, siteCount }) => ({
          label: getLabel(filter),
          detail: t("crashSites.siteCount", { count: siteCount }),
          leading:
            filter.itemId === undefined ? (
              <IconTile icon={ICON_BY_KIND[filter.kind]} />
            ) : (
              <ItemGlyph itemId={filter.itemId} size={ICON_TILE_SIZE} />
            ),
          selected: filter.kind === value.kind && filter.itemId === value.itemId,
          onPress: () => onChange(filter),
        }))}
      />
    </>
  );
}
