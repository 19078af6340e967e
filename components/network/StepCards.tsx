import { Fragment, type ReactElement } from "react";
import type { PathProps } from "react-native-svg";
import { getMachineLine, getStepGlyphItemId, getStepTitle } from "@/components/editor/stepWording";
import { getItemGlyph } from "@/components/game/glyphs/glyphLookups";
import type { GameData } from "@/domain/game/types";
import type { Point2D } from "@/domain/map/mapBounds";
import { isMachineStep } from "@/domain/planner/planResult";
import { radii, useTheme, type Hue, type Theme } from "@/ui/theme";
import { MergedShapes, traceRoundedRectangle, type Shape } from "./MergedShapes";
import { CARD_END_PADDING, CARD_PADDING, CARD_TEXT_OFFSET, CARD_TILE_SIZE, type SceneStep } from "./networkScene";
import { FittedText, GlyphShape } from "./SvgParts";

export const TILE_GLYPH_RATIO = 0.68;
const TILE_RADIUS_RATIO = 0.3;

export interface StepLayerProps {
  game: GameData;
  steps: readonly SceneStep[];
  highlightedStepId: string | null;
}

export function listCardShapes(
  { colors, getTone }: Theme,
  steps: readonly SceneStep[],
  highlightedStepId: string | null,
  strokeWidth = 1,
): Shape[] {
  const normal = { fill: colors.surface, stroke: colors.track, strokeWidth };
  const stalled = { ...normal, stroke: getTone("warning").text, strokeWidth: 1.5 * strokeWidth };
  const highlighted = { ...normal, stroke: colors.accent, strokeWidth: 2.5 * strokeWidth };
  return steps.map(({ step, card }) => {
    const restingPaint = isMachineStep(step) && step.isStalledBySurplus ? stalled : normal;
    return {
      path: traceRoundedRectangle(card, radii.field),
      paint: step.id === highlightedStepId ? highlighted : restingPaint,
    };
  });
}

export function listTileShapes(theme: Theme, tiles: readonly (Point2D & { itemId: string })[], size: number): Shape[] {
  const paintsByHue: Partial<Record<Hue, PathProps>> = {};
  return tiles.map(({ itemId, x, y }) => {
    const { hue } = getItemGlyph(itemId);
    const tile = { x: x - size / 2, y: y - size / 2, width: size, height: size };
    const paint = (paintsByHue[hue] ??= { fill: theme.getTone(hue).surfacePressed });
    return { path: traceRoundedRectangle(tile, size * TILE_RADIUS_RATIO), paint };
  });
}

export function StepCards({ game, steps, highlightedStepId }: StepLayerProps): ReactElement {
  const theme = useTheme();
  const tiles = steps.map(({ step, card }) => ({
    step,
    card,
    itemId: getStepGlyphItemId(step),
    x: card.x + CARD_PADDING + CARD_TILE_SIZE / 2,
    y: card.y + card.height / 2,
  }));
  return (
    <>
      <MergedShapes
        shapes={[...listCardShapes(theme, steps, highlightedStepId), ...listTileShapes(theme, tiles, CARD_TILE_SIZE)]}
      />
      {tiles.map(({ step, card, itemId, x, y }) => {
        const textProps = { x: card.x + CARD_TEXT_OFFSET, maxWidth: card.width - CARD_TEXT_OFFSET - CARD_END_PADDING };
        return (
          <Fragment key={step.id}>
            <GlyphShape itemId={itemId} x={x} y={y} size={CARD_TILE_SIZE * TILE_GLYPH_RATIO} />
            <FittedText
              {...textProps}
              y={y - 3}
              text={getStepTitle(game, step)}
              variant="bodyStrong"
              color={theme.colors.text}
            />
            <FittedText
              {...textProps}
              y={y + 15}
              text={getMachineLine(game, step)}
              variant="detail"
              color={theme.colors.textMuted}
            />
          </Fragment>
        );
      })}
    </>
  );
}
