import type { ReactElement } from "react";
import { Path, type PathProps } from "react-native-svg";
import type { Rectangle } from "@/domain/map/mapBounds";

export interface Shape {
  path: string;
  /** Shapes that share this object are drawn as one path, in order of first use. */
  paint: PathProps;
}

export function traceRoundedRectangle({ x, y, width, height }: Rectangle, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${x + radius} ${y}h${innerWidth}${arc} ${radius} ${radius}v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

/** Every SVG element is a native view, so a few long paths mount far faster than many short ones. */
export function MergedShapes({ shapes }: { shapes: readonly Shape[] }): ReactElement {
  const pathsByPaint = new Map<PathProps, string>();
  for (const { path, paint } of shapes) pathsByPaint.set(paint, (pathsByPaint.get(paint) ?? "") + path);
  return (
    <>
      {[...pathsByPaint].map(([paint, path], index) => (
        <Path key={index} d={path} {...paint} />
      ))}
    </>
  );
}
