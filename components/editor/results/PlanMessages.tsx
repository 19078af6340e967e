import { memo } from "react";
import type { EditorProps } from "@/components/editor/editorSheet";
import type { Improvement } from "@/domain/planner/improvement";
import { FailureView } from "./FailureView";
import { ImprovementOffer } from "./ImprovementOffer";
import { ModeFigures } from "./ModeFigures";
import { PlanNotices } from "./PlanNotices";

/** What applies to the whole plan: its failure, or its figures, notices and improvement. */
export const PlanMessages = memo(function PlanMessages({
  improvement,
  ...props
}: EditorProps & { improvement: Improvement | null }) {
  const { editor, sheets } = props;
  const { result } = editor;
  if (result.status !== "solved") return <FailureView {...props} failure={result} />;
  return (
    <>
      <ModeFigures plan={result} sheets={sheets} />
      <PlanNotices {...props} plan={result} />
      {improvement && <ImprovementOffer editor={editor} improvement={improvement} />}
    </>
  );
});
