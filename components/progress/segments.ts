import type { ProgressSegment } from "@/context/navigation";
import type { Unlockable } from "@/domain/game/types";

type UnlockSegment = Exclude<ProgressSegment, "crashSites">;

export const SEGMENTS: readonly ProgressSegment[] = ["milestones", "research", "alternates", "elevator", "crashSites"];

export const SEGMENT_BY_KIND: Readonly<Record<Unlockable["kind"], UnlockSegment>> = {
  milestone: "milestones",
  research: "research",
  alternate: "alternates",
  elevatorPhase: "elevator",
};

export const KIND_BY_SEGMENT: Readonly<Record<UnlockSegment, Unlockable["kind"]>> = {
  milestones: "milestone",
  research: "research",
  alternates: "alternate",
  elevator: "elevatorPhase",
};

export interface SegmentProps {
  /** The unlockable that a link asked for. */
  revealed?: Unlockable;
}
