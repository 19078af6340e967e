import type { ReactElement } from "react";
import { G, Path, Text } from "react-native-svg";
import { getStepGlyphItemId, getStepTitle } from "@/components/editor/stepWording";
import { fontFamilies, radii, useTheme } from "@/ui/theme";
import { MergedShapes, traceRoundedRectangle } from "./MergedShapes";
import { layoutNames, NAME_FONT_SIZE, NAME_LINE_HEIGHT } from "./overviewNames";
import { listCardShapes, listTileShapes, TILE_GLYPH_RATIO, type StepLayerProps } from "./StepCards";
import { GlyphShape } from "./SvgParts";

const MIN_TILE_SIZE = 15;
const MAX_TILE_SIZE = 30;
const TILE_SIZE_PER_SCALE = 90;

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
    return { step, title: getStepTitle(game, step), itemId: getStepGlyphItemId(step), x, y, bounds };
  });
  const highlightedTile = tiles.find(({ step }) => step.id === highlightedStepId);

  // The products come last in `steps` and are named first.
  const names = layoutNames(tiles.toReversed(), layoutWidth * scale);
  const namePaint = { fill: theme.colors.background, fillOpacity: 0.85 };
  const nameShapes = names.map(({ bounds }) => ({
    path: traceRoundedRectangle(bounds, radii.small),
    paint: namePaint,
  }));

  return (
    <>
      <MergedShapes shapes={listCardShapes(theme, steps, null, 1 / scale)} />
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
        {names.flatMap(({ lines, bounds }) =>
          lines.map((line, index) => (
            <Text
              key={`${bounds.x}:${bounds.y}:${index}`}
              transform={[1, 0, 0, 1, bounds.x + bounds.width / 2, bounds.y + (index + 1) * NAME_LINE_HEIGHT - 1]}
              fill={theme.colors.text}
              fontFamily={fontFamilies.medium}
              fontSize={NAME_FONT_SIZE}
              textAnchor="middle"
            >
              {line}
            </Text>
          )),
        )}
      </G>
    </>
  );
}
