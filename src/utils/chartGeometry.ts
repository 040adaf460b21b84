import { area, curveMonotoneX, line } from 'd3-shape';

// Room for the marker on the last point, and for the fill below the lowest one.
const PADDING = { top: 12, right: 22, bottom: 24 };

type Coordinate = [x: number, y: number];

/** Scales two or more `values` to evenly spaced coordinates and builds their SVG paths. */
export function computeChartGeometry(
  values: number[],
  width: number,
  height: number,
) {
  const minValue = Math.min(...values);
  const valueRange = Math.max(...values) - minValue;
  const stepWidth = Math.max(width - PADDING.right, 1) / (values.length - 1);
  const plotHeight = height - PADDING.top - PADDING.bottom;

  const coordinates = values.map((value, index): Coordinate => {
    const ratio = valueRange === 0 ? 0.5 : (value - minValue) / valueRange;
    return [index * stepWidth, PADDING.top + (1 - ratio) * plotHeight];
  });

  return {
    coordinates,
    // A monotone curve never overshoots, so it shows no value that did not occur.
    linePath: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath: area().curve(curveMonotoneX).y0(height)(coordinates) ?? '',
    findNearestIndex: (x: number) =>
      Math.min(Math.max(Math.round(x / stepWidth), 0), values.length - 1),
  };
}
