import buildIcon from "@iconify-icons/material-symbols/construction-rounded";
import renameIcon from "@iconify-icons/material-symbols/edit-outline-rounded";
import discardIcon from "@iconify-icons/material-symbols/history-rounded";
import shareIcon from "@iconify-icons/material-symbols/share-outline";
import siteIcon from "@iconify-icons/material-symbols/location-on-outline-rounded";
import redoIcon from "@iconify-icons/material-symbols/redo-rounded";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { EditorSheetProps } from "@/components/editor/editorSheet";
import { useSaveFlow } from "@/components/editor/useSaveFlow";
import { useMenuShare } from "@/components/plans/useSharePlan";
import { useAppNavigation } from "@/context/useAppNavigation";
import { Menu, type MenuItem } from "@/ui/Menu";
import { showToast } from "@/ui/Toast";

export function ActionsMenu({ editor, sheets, onClose }: EditorSheetProps): ReactElement {
  const { t } = useTranslation("editor");
  const navigation = useAppNavigation();
  const { requestSave } = useSaveFlow({ editor, sheets });
  const { requestShare, shareIfRequested } = useMenuShare(editor.definition, editor.name);
  const { hasChanges, plan } = editor;
  const { isSaved } = editor.context;

  function discardChanges(): void {
    editor.discardChanges();
    showToast(t("actions.discarded"));
  }

  const items: MenuItem[] = [
    ...(editor.canRedo ? [{ label: t("actions.redo"), icon: redoIcon, onPress: editor.redo }] : []),
    {
      label: t("actions.build"),
      detail: t(hasChanges ? "actions.buildSavesDetail" : "actions.buildDetail"),
      icon: buildIcon,
      disabled: !plan,
      onPress: () => requestSave({ opensBuildView: true }),
    },
    {
      label: t("actions.findSite"),
      detail: t("actions.findSiteDetail"),
      icon: siteIcon,
      disabled: !plan,
      onPress: () => navigation.push("FindSite", { planId: editor.planId }),
    },
    {
      label: t("actions.share"),
      icon: shareIcon,
      disabled: !plan,
      onPress: requestShare,
    },
    ...(isSaved
      ? [{ label: t("actions.rename"), icon: renameIcon, onPress: () => sheets.open({ kind: "rename" }) }]
      : []),
    ...(hasChanges
      ? [
          {
            label: t(isSaved ? "actions.discard" : "actions.discardDraft"),
            icon: discardIcon,
            destructive: true,
            onPress: discardChanges,
          },
        ]
      : []),
  ];

  return <Menu isOpen title={editor.name} items={items} onClose={onClose} onClosed={shareIfRequested} />;
}
