import mapIcon from "@iconify-icons/material-symbols/map-outline-rounded";
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { getFailureWording } from "@/components/editor/failureWording";
import { joinItemNames } from "@/components/editor/joinNames";
import { InputCard } from "@/components/editor/inputs/InputCard";
import { ItemAmountField } from "@/components/editor/inputs/ItemAmountField";
import { getMaximumOutputText } from "@/components/editor/planWording";
import type { PlanEditor } from "@/components/editor/usePlanEditor";
import { ItemAmountList } from "@/components/game/ItemAmount";
import { useAppNavigation } from "@/context/useAppNavigation";
import { getItem } from "@/domain/game/lookups";
import { listDefaultInputLimits, setMaximization } from "@/domain/planner/edits/inputEdits";
import type { InputLimit, PlanDefinition } from "@/domain/planner/planDefinition";
import { toEditableRate } from "@/domain/planner/planLimits";
import { solvePlan } from "@/domain/planner/solvePlan";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { getConsumedAmount, InputPicker } from "./InputPicker";

const SOURCES = ["off", "inputs", "claims"] as const;
const DEFAULT_LIMIT_PER_MIN = 60;

function InputLimits({ editor, limits }: { editor: PlanEditor; limits: readonly InputLimit[] }): ReactElement {
  const { t } = useTranslation("editor");
  const setLimits = (nextLimits: readonly InputLimit[]) => (current: PlanDefinition) =>
    setMaximization(current, { source: "inputs", limits: nextLimits });

  function addLimit(itemId: string): void {
    const ratePerMin = toEditableRate(getConsumedAmount(editor.plan, itemId) || DEFAULT_LIMIT_PER_MIN);
    editor.applyEdit(setLimits([...limits, { itemId, ratePerMin }]));
  }

  return (
    <>
      {limits.length > 0 && (
        <InputCard>
          {limits.map((limit) => (
            <ItemAmountField
              key={limit.itemId}
              itemId={limit.itemId}
              unit="rate"
              label={t("maximize.limit", { item: getItem(editor.context.game, limit.itemId).name })}
              amount={limit.ratePerMin}
              onChange={(ratePerMin) => {
                const nextLimits = limits.map((other) => (other === limit ? { ...limit, ratePerMin } : other));
                editor.applyFieldEdit(setLimits(nextLimits), `limit:${limit.itemId}`);
              }}
              onRemove={() => editor.applyEdit(setLimits(limits.filter((other) => other !== limit)))}
            />
          ))}
        </InputCard>
      )}
      <InputPicker label={t("maximize.add")} plan={editor.plan} listedInputs={limits} onSelect={addLimit} />
    </>
  );
}

function ClaimedSupply({ editor }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation("editor");
  const navigation = useAppNavigation();
  const amounts = Array.from(editor.context.claimedSupplyPerMin ?? [], ([itemId, amount]) => ({ itemId, amount }));
  return (
    <>
      <Card variant="filled">
        {amounts.length > 0 && <ItemAmountList amounts={amounts} perMinute size="large" />}
        <Text variant="detail" color="muted">
          {t(amounts.length > 0 ? "maximize.claimsNote" : "maximize.noClaims")}
        </Text>
      </Card>
      <Button label={t("maximize.openMap")} icon={mapIcon} onPress={() => navigation.push("Map", {})} />
    </>
  );
}

function Outcome({ editor: { result, context } }: { editor: PlanEditor }): ReactElement {
  const { t } = useTranslation("editor");
  const { game } = context;
  if (result.status !== "solved") return <Notice tone="warning" {...getFailureWording(game, result)} />;
  return (
    <Notice
      tone="success"
      title={getMaximumOutputText(game, result)}
      message={t("maximize.limitedBy", { items: joinItemNames(game, result.limitingItemIds) })}
    />
  );
}

export function MaximizeSheet({ editor, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { maximization } = editor.definition;
  const source = maximization?.source ?? "off";
  // Trying another source must not lose the typed limits.
  const previousLimits = useRef<readonly InputLimit[] | null>(null);

  function setSource(nextSource: (typeof SOURCES)[number]): void {
    if (nextSource === source) return;
    if (maximization?.source === "inputs") previousLimits.current = maximization.limits;
    editor.applyEdit((current) => {
      if (nextSource !== "inputs")
        return setMaximization(current, nextSource === "off" ? null : { source: nextSource });
      const fixedResult = solvePlan(editor.context, setMaximization(current, null));
      const defaultLimits = fixedResult.status === "solved" ? listDefaultInputLimits(fixedResult) : [];
      return setMaximization(current, { source: nextSource, limits: previousLimits.current ?? defaultLimits });
    });
  }

  return (
    <Sheet
      isOpen
      title={t("maximize.title")}
      actions={maximization && <Button label={t("common:done")} variant="primary" size="large" onPress={onClose} />}
      onClose={onClose}
    >
      {maximization ? <Outcome editor={editor} /> : <Text color="muted">{t("maximize.message")}</Text>}
      <SegmentedControl
        label={t("maximize.sourceLabel")}
        options={SOURCES.map((value) => ({ value, label: t(`maximize.source.${value}`) }))}
        value={source}
        onChange={setSource}
      />
      {maximization?.source === "inputs" && <InputLimits editor={editor} limits={maximization.limits} />}
      {maximization?.source === "claims" && <ClaimedSupply editor={editor} />}
    </Sheet>
  );
}
