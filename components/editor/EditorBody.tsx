import networkIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDebounce } from "use-debounce";
import { PlanNetwork } from "@/components/network/PlanNetwork";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { Tabs } from "@/ui/Tabs";
import { createThemedStyles, radii, sizes, spacing, useIsWide } from "@/ui/theme";
import type { EditorProps, EditorSheet } from "./editorSheet";
import { ListHeader } from "./ListHeader";
import { StepList } from "./results/StepList";
import { SummaryBar } from "./results/SummaryBar";
import { useImprovement } from "./useImprovement";
import { useSaveFlow } from "./useSaveFlow";

const VIEWS = ["list", "network"] as const;
const LIST_PANE_WIDTH = 400;
const SLIDER_PAUSE_MS = 200;

interface EditorBodyProps extends EditorProps {
  openSheets: readonly EditorSheet[];
}

function MainAction(props: EditorProps): ReactElement {
  const { t } = useTranslation(["editor", "common"]);
  const { requestSave } = useSaveFlow(props);
  const { hasChanges, plan } = props.editor;
  if (hasChanges)
    return (
      <Button
        label={t("common:save")}
        variant={plan ? "primary" : "raised"}
        onPress={() => requestSave({ opensBuildView: false })}
      />
    );
  return (
    <Button
      label={t("actions.buildShort")}
      variant="raised"
      disabled={!plan}
      onPress={() => requestSave({ opensBuildView: true })}
    />
  );
}

const EditorPanes = memo(function EditorPanes({ openSheets, ...props }: EditorBodyProps) {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const { editor, sheets } = props;
  const { plan } = editor;
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  const improvement = useImprovement(editor, openSheets.length > 0);
  const selectedStepId = openSheets.find((sheet) => sheet.kind === "step")?.stepId ?? null;
  const selectStep = useCallback((stepId: string) => sheets.open({ kind: "step", stepId }), [sheets]);

  const hasTabs = plan !== null && !isWide;
  const isListCovered = hasTabs && view === "network";
  const tabs = useMemo(
    () =>
      hasTabs && (
        <Tabs
          label={t("view.label")}
          options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
          value={view}
          onChange={(nextView) => {
            Keyboard.dismiss();
            setView(nextView);
          }}
        />
      ),
    [hasTabs, t, view],
  );
  const network = plan && <PlanNetwork plan={plan} selectedStepId={selectedStepId} onSelectStep={selectStep} />;
  const listHeader = useMemo(
    () => <ListHeader editor={editor} sheets={sheets} improvement={improvement} tabs={tabs} />,
    [editor, improvement, sheets, tabs],
  );

  return (
    <View style={styles.panes}>
      <View style={isWide ? styles.listPane : styles.fill}>
        <View style={styles.fill}>
          {/* The list stays mounted under the network, so that returning to it is instant. */}
          <View aria-hidden={isListCovered} style={styles.fill}>
            <StepList plan={plan} header={listHeader} selectedStepId={selectedStepId} onSelectStep={selectStep} />
          </View>
          {isListCovered && (
            <View style={[StyleSheet.absoluteFill, styles.networkCover]}>
              <View style={styles.tabs}>{tabs}</View>
              {network}
            </View>
          )}
        </View>
        <SummaryBar plan={plan} onExpand={() => sheets.open({ kind: "summary" })} action={<MainAction {...props} />} />
      </View>
      {isWide && (
        <View style={[styles.networkPane, { marginBottom: bottom + spacing.md }]}>
          {network ?? <EmptyState icon={networkIcon} title={t("view.noNetwork")} />}
        </View>
      )}
    </View>
  );
});

export function EditorBody({ editor, ...props }: EditorBodyProps): ReactElement {
  // The list and the network lie under the Step sheet, so they wait for a pause in a slider drag.
  const [debouncedEditor] = useDebounce(editor, SLIDER_PAUSE_MS);
  const settledEditor = useDeferredValue(debouncedEditor);
  const isStepOpen = props.openSheets.some(({ kind }) => kind === "step");
  return <EditorPanes editor={isStepOpen ? settledEditor : editor} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: "row" },
  listPane: { width: LIST_PANE_WIDTH },
  networkPane: {
    flex: 1,
    marginRight: sizes.gutter,
    overflow: "hidden",
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  networkCover: { backgroundColor: colors.background },
  tabs: { paddingHorizontal: sizes.gutter },
}));
