import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";
import { getStepGlyphItemId, getStepTitle } from "@/components/editor/stepWording";
import { doRectanglesIntersect, type Rectangle } from "@/domain/map/mapBounds";
import { radii, textRoles, useTheme } from "@/ui/theme";
import { MergedShapes, traceRoundedRectangle } from "./MergedShapes";
import { listTileShapes, TILE_GLYPH_RATIO, type StepLayerProps } from "./StepCards";
import { FittedText, GlyphShape } from "./SvgParts";
import { estimateTextWidth } from "./textFitting";

const MIN_TILE_SIZE = 15;
const MAX_TILE_SIZE = 30;
const TILE_SIZE_PER_SCALE = 130;
const NAME_HEIGHT = 15;
const MAX_NAME_WIDTH = 110;

interface StepOverviewProps extends StepLayerProps {
  scale: number;
  layoutWidth: number;
}

/**
 * The zoomed-out view: a glyph for each step and as many names as fit, at a constant size on screen.
 * Positions are in viewport units, that is layout units × `scale`.
 */
export function StepOverview({ game, steps, highlightedStepId, scale, layoutWidth }: StepOverviewProps): ReactElement {
  const theme = useTheme();
  const tileSize = Math.min(MAX_TILE_SIZE, Math.max(MIN_TILE_SIZE, TILE_SIZE_PER_SCALE * scale));
  const tiles = steps.map(({ step, card }) => {
    const x = (card.x + card.width / 2) * scale;
    const y = (card.y + card.height / 2) * scale;
    const bounds = { x: x - tileSize / 2, y: y - tileSize / 2, width: tileSize, height: tileSize };
    return { step, itemId: getStepGlyphItemId(step), x, y, bounds };
  });
  const highlightedTile = tiles.find(({ step }) => step.id === highlightedStepId);

  // The products come last in `steps` and are named first.
  const occupied: Rectangle[] = tiles.map(({ bounds }) => bounds);
  const names = tiles.toReversed().flatMap(({ step, x, y }) => {
    const text = getStepTitle(game, step);
    const width = Math.min(MAX_NAME_WIDTH, estimateTextWidth(text, textRoles.caption.fontSize)) + 4;
    const left = Math.max(0, Math.min(x - width / 2, layoutWidth * scale - width));
    const bounds = { x: left, y: y + tileSize / 2 + 1, width, height: NAME_HEIGHT };
    if (occupied.some((other) => doRectanglesIntersect(other, bounds))) return [];
    occupied.push(bounds);
    return { id: step.id, text, bounds };
  });
  const cardPaint = { fill: theme.colors.controlPressed };
  const cardShapes = steps.map(({ card }) => ({ path: traceRoundedRectangle(card, radii.field), paint: cardPaint }));
  const namePaint = { fill: theme.colors.background, fillOpacity: 0.85 };
  const nameShapes = names.map(({ bounds }) => ({
    path: traceRoundedRectangle(bounds, radii.small),
    paint: namePaint,
  }));

  return (
    <>
      <MergedShapes shapes={cardShapes} />
      <G transform={[1 / scale, 0, 0, 1 / scale, 0, 0]}>
        <MergedShapes shapes={[...nameShapes, ...listTileShapes(theme, tiles, tileSize)]} />
        {highlightedTile && (
          <Path
            d={traceRoundedRectangle(highlightedTile.bounds, tileSize / 3)}
            fill="none"
            stroke={theme.colors.accent}
            strokeWidth={2}
          />
        )}
        {tiles.map(({ step, itemId, x, y }) => (
          <GlyphShape key={step.id} itemId={itemId} x={x} y={y} size={tileSize * TILE_GLYPH_RATIO} />
        ))}
        {names.map(({ id, text, bounds }) => (
          <FittedText
            key={id}
            x={bounds.x + bounds.width / 2}
            y={bounds.y + NAME_HEIGHT - 4}
            text={text}
            variant="caption"
            color={theme.colors.text}
            maxWidth={MAX_NAME_WIDTH}
            isCentred
          />
        ))}
      </G>
    </>
  );
}
