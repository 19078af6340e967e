import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getRegionAt } from "@/domain/map/terrain";
import type { ParsedSave } from "@/domain/save-file/types";
import { listImportablePlayers, type ImportOptions } from "@/domain/save-import/importWrites";
import { RowGroup } from "@/ui/Row";
import { SwitchRow } from "@/ui/Switch";
import { ChoiceRows } from "./ChoiceRows";

interface ImportOptionRowsProps {
  save: ParsedSave;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

export function ImportOptionRows({ save, options, onChange }: ImportOptionRowsProps): ReactElement {
  const { t } = useTranslation("saveImport", { keyPrefix: "options" });
  const players = listImportablePlayers(save);
  const [firstPlayer] = players;
  return (
    <>
      <RowGroup label={t("label")}>
        <SwitchRow
          title={t("keepManualMarks")}
          detail={t("keepManualMarksDetail")}
          value={options.keepsManualMarks}
          onChange={(keepsManualMarks) => onChange({ ...options, keepsManualMarks })}
        />
        <SwitchRow
          title={t("takeClaims")}
          detail={t("takeClaimsDetail")}
          value={options.takesClaims}
          onChange={(takesClaims) => onChange({ ...options, takesClaims })}
        />
        {firstPlayer && (
          <SwitchRow
            title={t("takePosition")}
            detail={t("takePositionDetail")}
            value={options.player !== null}
            onChange={(takesPosition) => onChange({ ...options, player: takesPosition ? firstPlayer : null })}
          />
        )}
      </RowGroup>
      {options.player && players.length > 1 && (
        <ChoiceRows
          label={t("player")}
          choices={players.map((player, index) => ({
            value: player,
            title: player.name ?? t("unnamedPlayer", { number: index + 1 }),
            detail: getRegionAt(player).name,
          }))}
          value={options.player}
          onChange={(player) => onChange({ ...options, player })}
        />
      )}
    </>
  );
}
