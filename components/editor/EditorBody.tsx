import networkIcon from "@iconify-icons/material-symbols/account-tree-outline-rounded";
import { memo, useCallback, useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useDebounce } from "use-debounce";
import { PlanNetwork } from "@/components/network/PlanNetwork";
import { EmptyState } from "@/ui/EmptyState";
import { Tabs } from "@/ui/Tabs";
import { createThemedStyles, radii, sizes, spacing } from "@/ui/theme";
import type { EditorProps, EditorSheet } from "./editorSheet";
import { PlanInputs } from "./inputs/PlanInputs";
import { MainAction } from "./MainAction";
import { PlanMessages } from "./results/PlanMessages";
import { StepList } from "./results/StepList";
import { SummaryBar } from "./results/SummaryBar";
import { useEditorLayout } from "./useEditorLayout";
import { useImprovement } from "./useImprovement";

const VIEWS = ["list", "network"] as const;
const LIST_PANE_WIDTH = 400;
const SLIDER_PAUSE_MS = 200;

interface EditorBodyProps extends EditorProps {
  openSheets: readonly EditorSheet[];
}

const EditorPanes = memo(function EditorPanes({ openSheets, ...props }: EditorBodyProps) {
  const { t } = useTranslation("editor");
  const styles = useStyles();
  const layout = useEditorLayout();
  const { bottom } = useSafeAreaInsets();
  const { editor, sheets } = props;
  const { plan } = editor;
  const [view, setView] = useState<(typeof VIEWS)[number]>("list");
  const improvement = useImprovement(editor, openSheets.length > 0);
  const selectedStepId = openSheets.find((sheet) => sheet.kind === "step")?.stepId ?? null;
  const selectStep = useCallback((stepId: string) => sheets.open({ kind: "step", stepId }), [sheets]);
  const openSummary = useCallback(() => sheets.open({ kind: "summary" }), [sheets]);

  const hasTabs = plan !== null && layout !== "listBesideNetwork";
  const hasInputPane = layout === "inputsBesideResults";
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
  // The inputs and the messages scroll away with the steps.
  const listHeader = useMemo(
    () => (
      <View style={styles.header}>
        {hasInputPane ? tabs : <PlanInputs editor={editor} sheets={sheets} />}
        <PlanMessages editor={editor} sheets={sheets} improvement={improvement} />
        {!hasInputPane && tabs}
      </View>
    ),
    [editor, hasInputPane, improvement, sheets, styles, tabs],
  );
  const network = plan && <PlanNetwork plan={plan} selectedStepId={selectedStepId} onSelectStep={selectStep} />;
  const networkCover = isListCovered && (
    <View style={[StyleSheet.absoluteFill, styles.networkCover, hasInputPane && { paddingBottom: bottom }]}>
      <View style={styles.tabs}>{tabs}</View>
      {network}
    </View>
  );
  const results = (
    <View style={styles.fill}>
      {/* The list stays mounted under the network, so that returning to it is instant. */}
      <View aria-hidden={isListCovered} style={styles.fill}>
        <StepList plan={plan} header={listHeader} selectedStepId={selectedStepId} onSelectStep={selectStep} />
      </View>
      {!hasInputPane && networkCover}
    </View>
  );
  const summaryBar = (
    <SummaryBar
      plan={plan}
      variant={layout === "singlePane" ? "docked" : "card"}
      onExpand={openSummary}
      action={<MainAction {...props} />}
    />
  );

  if (hasInputPane) {
    return (
      <View style={styles.panes}>
        <View aria-hidden={isListCovered} style={styles.fill}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.header}>
            <PlanInputs {...props} />
          </ScrollView>
          {summaryBar}
        </View>
        <View style={[styles.resultPane, { marginBottom: bottom }]}>{results}</View>
        {networkCover}
      </View>
    );
  }
  return (
    <View style={styles.panes}>
      <View style={layout === "singlePane" ? styles.fill : styles.listPane}>
        {results}
        {summaryBar}
      </View>
      {layout === "listBesideNetwork" && (
        <View style={[styles.networkPane, { marginBottom: bottom + spacing.sm }]}>
          {network ?? (
            <EmptyState icon={networkIcon} title={t("view.noNetwork")} message={t("view.noNetworkMessage")} />
          )}
        </View>
      )}
    </View>
  );
});

export function EditorBody({ editor, sheets, openSheets }: EditorBodyProps): ReactElement {
  // The list and the network lie under the Step sheet, so they wait for a pause in a slider drag.
  const [debouncedEditor] = useDebounce(editor, SLIDER_PAUSE_MS);
  const isStepOpen = openSheets.some(({ kind }) => kind === "step");
  // A sheet opens or shows its edit first, and the panes follow in an interruptible pass.
  const deferredEditor = useDeferredValue(isStepOpen ? debouncedEditor : editor);
  const deferredSheets = useDeferredValue(openSheets);
  return <EditorPanes editor={deferredEditor} sheets={sheets} openSheets={deferredSheets} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: "row" },
  header: { gap: 8, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  // The two panes share one gutter.
  resultPane: { flex: 1, marginLeft: -sizes.gutter },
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
