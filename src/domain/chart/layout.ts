import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { setHours } from 'date-fns/setHours';

import { oldestFirst } from '../order';
import {
  isDose,
  MEDICINES,
  timeOf,
  type Dose,
  type Instant,
  type LogEntry,
  type Reading,
  type TemperatureUnit,
} from '../records';
import { fromCelsius, valueIn } from '../temperature/scale';
import { READING_LIFETIME, SEVERITY_BANDS, type Severity } from '../temperature/severity';
import { DAY, HOUR } from '../time';

export interface Point {
  x: number;
  y: number;
}

export interface Mark extends Point {
  entry: LogEntry;
}

export interface ChartSpec {
  readings: Reading[];
  doses: Dose[];
  from: Instant;
  to: Instant;
  unit: TemperatureUnit;
  width: number;
  height: number;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  bands: { severity: Severity; top: number; bottom: number }[];
  degreeTicks: { degrees: number; y: number }[];
  timeTicks: { at: Instant; x: number; startsDay: boolean }[];
  /** Oldest first. */
  marks: Mark[];
}

const MARGIN = { left: 38, right: 12, top: 10, timeLabels: 22 };
const DOSE_LANE = 18;
const USUAL_RANGE_C = { min: 36, max: 41 };
const HEADROOM_C = 0.3;

const multiples = (step: number, min: number, max: number) =>
  Array.from(
    { length: Math.floor(max / step) - Math.ceil(min / step) + 1 },
    (_, index) => (Math.ceil(min / step) + index) * step,
  );

/** Ticks follow the wall clock and positions follow elapsed time, so a clock change shows as a longer or shorter day. */
function tickTimes(from: Instant, to: Instant) {
  const hours = (to - from) / HOUR;
  const every = hours <= 24 ? 6 : hours <= 60 ? 12 : 24;
  return eachDayOfInterval({ start: from, end: to })
    .flatMap((day) =>
      multiples(every, 0, 23).map((hour) => ({ at: setHours(day, hour).getTime(), startsDay: hour === 0 })),
    )
    .filter(({ at }) => at >= from && at <= to);
}

/** The geometry of the chart, for the app and for the report. */
export function layoutChart({ readings, doses, from, to, unit, width, height }: ChartSpec): ChartLayout {
  const entries = oldestFirst([...readings, ...doses], timeOf).filter((entry) => timeOf(entry) >= from);
  const celsius = entries.flatMap((entry) => (isDose(entry) ? [] : entry.valueC));
  const minC = celsius.reduce((min, value) => Math.min(min, value - HEADROOM_C), USUAL_RANGE_C.min);
  const maxC = celsius.reduce((max, value) => Math.max(max, value + HEADROOM_C), USUAL_RANGE_C.max);
  const [min, max] = [fromCelsius(minC, unit), fromCelsius(maxC, unit)];

  const bottom = height - MARGIN.timeLabels - (MEDICINES.length + 0.5) * DOSE_LANE;
  const plot = { left: MARGIN.left, right: width - MARGIN.right, top: MARGIN.top, bottom };
  // An entry that a fast clock dated in the future stands at the right edge.
  const xAt = (at: Instant) =>
    plot.left + ((Math.min(at, to) - from) / (to - from)) * (plot.right - plot.left);
  const yAt = (degrees: number) => bottom - ((degrees - min) / (max - min)) * (bottom - plot.top);
  const bandEdge = (valueC: number) => yAt(fromCelsius(Math.min(maxC, Math.max(minC, valueC)), unit));

  return {
    width,
    height,
    plot,
    bands: SEVERITY_BANDS.map(({ severity, fromC }, index) => ({
      severity,
      bottom: bandEdge(fromC),
      top: bandEdge(SEVERITY_BANDS[index + 1]?.fromC ?? maxC),
    })),
    degreeTicks: multiples(unit === 'C' ? 1 : 2, min, max).map((degrees) => ({ degrees, y: yAt(degrees) })),
    timeTicks: tickTimes(from, to).map((tick) => ({ ...tick, x: xAt(tick.at) })),
    marks: entries.map((entry) => ({
      entry,
      x: xAt(timeOf(entry)),
      y: isDose(entry)
        ? bottom + (MEDICINES.indexOf(entry.medicine) + 0.9) * DOSE_LANE
        : yAt(valueIn(entry, unit)),
    })),
  };
}

/** Joins readings, oldest first, but never across a gap in which anything could have happened. */
export function temperatureLine(marks: Mark[]): string {
  return marks
    .filter(({ entry }) => !isDose(entry))
    .map(({ entry, x, y }, index, points) => {
      const previous = points[index - 1];
      const continues = previous && timeOf(entry) - timeOf(previous.entry) <= READING_LIFETIME;
      return `${continues ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');
}

/** A touch over the plot picks a reading by its time, and one below it picks a dose. */
export function nearestMark({ marks, plot }: ChartLayout, touch: Point): Mark | null {
  const inLanes = touch.y > plot.bottom;
  const ofThatKind = marks.filter(({ entry }) => isDose(entry) === inLanes);
  const distance = ({ x, y }: Point) => Math.hypot(x - touch.x, (y - touch.y) * (inLanes ? 1 : 0.1));
  return (ofThatKind.length > 0 ? ofThatKind : marks).reduce<Mark | null>(
    (nearest, mark) => (nearest && distance(nearest) <= distance(mark) ? nearest : mark),
    null,
  );
}

const TREND_INSET = 5;
const FLATTEST_TREND_C = 2;

/** The day up to the latest reading, as a line with no axes. Its scale has a floor, so that 0.1° is no cliff. */
export function trendMarks(
  readings: Reading[],
  { width, height }: Pick<ChartSpec, 'width' | 'height'>,
): Mark[] {
  const ordered = oldestFirst(readings, timeOf);
  const end = ordered.at(-1)?.takenAt ?? 0;
  const day = ordered.filter(({ takenAt }) => end - takenAt <= DAY);
  const start = day[0]?.takenAt ?? 0;
  const values = day.map(({ valueC }) => valueC);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const span = Math.max(highest - lowest, FLATTEST_TREND_C);
  return day.map((entry) => ({
    entry,
    x:
      width - TREND_INSET - ((end - entry.takenAt) / Math.max(end - start, HOUR)) * (width - 2 * TREND_INSET),
    y: height / 2 - ((entry.valueC - (lowest + highest) / 2) / span) * (height - 2 * TREND_INSET),
  }));
}
