export const CHART_SECTIONS = 3;
const ROUND_STEPS = [1, 2, 5, 10, 15, 20, 30, 50, 100, 200, 500, 1000];
/** The first strokes are far slower than the rest, and would flatten it. */
const WEAKEST_SHARE_LEFT_OUT = 0.03;
/** So would the ends of a rest. This much slower than the usual pace is half the usual watts. */
const SLOWEST_PACE_DRAWN = 1.25;

/**
 * An axis with round labels from the bottom up, on which harder effort is always higher: a pace
 * therefore counts down. Null when there is nothing to draw.
 */
export function chartScaleOf(values: readonly (number | null)[], isPace: boolean) {
  const sign = isPace ? -1 : 1;
  const efforts = values.flatMap((value) => (value ? [sign * value] : [])).sort((a, b) => a - b);
  const at = (share: number) => efforts[Math.floor(efforts.length * share)] ?? 0;
  const slowest = isPace ? SLOWEST_PACE_DRAWN * at(0.5) : 0;
  const weakest = Math.max(at(WEAKEST_SHARE_LEFT_OUT), slowest);
  const strongest = efforts.at(-1);
  if (strongest === undefined) return null;

  // Below the weakest, so that a steady figure is not mistaken for a stop.
  const floorAt = (step: number) => (Math.ceil(weakest / step) - 1) * step;
  const step =
    ROUND_STEPS.find((each) => floorAt(each) + CHART_SECTIONS * each >= strongest) ??
    Math.ceil(strongest - weakest);
  const floor = floorAt(step);
  return {
    top: CHART_SECTIONS * step,
    labels: Array.from({ length: CHART_SECTIONS + 1 }, (_, index) =>
      Math.max(0, sign * (floor + index * step)),
    ),
    /** A stop sits on the bottom. */
    heightOf: (value: number | null) => (value ? Math.max(0, sign * value - floor) : 0),
    weakest: sign * weakest,
    strongest: sign * strongest,
  };
}
