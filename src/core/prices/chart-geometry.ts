import {area, curveMonotoneX, line} from 'd3-shape';

import type {ChartPoint} from './price';

/** The height spans at least this fraction of the price, so a stablecoin's noise looks flat. */
const MIN_RELATIVE_SPAN = 0.01;

export interface Position {
  x: number;
  y: number;
}

export interface ChartFrame {
  width: number;
  height: number;
  /** The distance between the line and each edge. */
  insets: {top: number; right: number; bottom: number};
}

/** `points` has at least two different times, oldest first. Prices become numbers only to be drawn. */
export function computeChartGeometry(
  points: readonly ChartPoint[],
  {width, height, insets}: ChartFrame,
) {
  const times = points.map(({timeMs}) => timeMs);
  const prices = points.map(({usd}) => Number(usd));
  const startTimeMs = Math.min(...times);
  const durationMs = Math.max(...times) - startTimeMs;
  const low = Math.min(...prices);
  const high = Math.max(...prices);
  const span = Math.max(high - low, high * MIN_RELATIVE_SPAN);
  const topPrice = (high + low + span) / 2;
  const lineHeight = height - insets.top - insets.bottom;

  const positions = points.map(({timeMs, usd}) => ({
    x: ((timeMs - startTimeMs) / durationMs) * (width - insets.right),
    y: insets.top + ((topPrice - Number(usd)) / span) * lineHeight,
  }));
  const coordinates = positions.map(({x, y}): [number, number] => [x, y]);
  return {
    positions,
    linePath: line().curve(curveMonotoneX)(coordinates) ?? '',
    areaPath:
      area()
        .y0(height)
        .y1(([, y]) => y)
        .curve(curveMonotoneX)(coordinates) ?? '',
  };
}

export function findNearestIndex(
  positions: readonly Position[],
  x: number,
): number {
  const distances = positions.map(position => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}
