import { isDose, MEDICINES, type Instant, type Medicine } from '../records';
import { severityOf, type Severity } from '../temperature/severity';
import { temperatureLine, type ChartLayout, type Point } from './layout';

export interface ChartInks {
  line: string;
  grid: string;
  paper: string;
  band(severity: Severity): string;
  dot(severity: Severity): string;
  medicine(medicine: Medicine): string;
}

export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: string;
}

export interface Label extends Point {
  text: string;
  textAnchor: 'middle' | 'end';
}

export const LABEL_SIZE = 12;
const CHARACTER_WIDTH = 7.6;
const CROWDED_FROM = 60;

const moveTo = ({ x, y }: Point) => `M${x.toFixed(1)} ${y.toFixed(1)}`;

/** Paracetamol is a diamond and ibuprofen a triangle, so that they differ without colour. */
export const markerPath = (medicine: Medicine, at: Point): string =>
  moveTo(at) + (medicine === 'paracetamol' ? 'm0 -6l6 6l-6 6l-6 -6z' : 'm0 -6l6.5 11h-13z');

const circlePath = (at: Point, r: number) =>
  `${moveTo(at)}m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

/** One path for each ink, so that 300 readings cost no more elements than 3. */
export function chartShapes({ plot, bands, marks, timeTicks }: ChartLayout, inks: ChartInks): Shape[] {
  const isCrowded = marks.length > CROWDED_FROM;
  const background = bands.map(({ severity, top, bottom }) => ({
    d: `M${plot.left} ${top}H${plot.right}V${bottom}H${plot.left}z`,
    fill: inks.band(severity),
  }));
  const grid = timeTicks.map(({ x }) => `${moveTo({ x, y: plot.top })}V${plot.bottom}`).join('');
  const doses = MEDICINES.flatMap((medicine) => {
    const given = marks.filter(({ entry }) => isDose(entry) && entry.medicine === medicine);
    const ink = inks.medicine(medicine);
    const rules = given.map((mark) => `${moveTo(mark)}V${plot.top}`).join('');
    return [
      { d: rules, fill: 'none', stroke: ink, strokeOpacity: 0.5, strokeDasharray: '2 4' },
      { d: given.map((mark) => markerPath(medicine, mark)).join(''), fill: ink },
    ];
  });
  const dots = bands.map(({ severity }) => ({
    d: marks
      .filter(({ entry }) => !isDose(entry) && severityOf(entry.valueC) === severity)
      .map((mark) => circlePath(mark, isCrowded ? 2 : 4.5))
      .join(''),
    fill: inks.dot(severity),
    stroke: inks.paper,
    strokeWidth: isCrowded ? 0 : 1.5,
  }));
  return [
    ...background,
    { d: grid, fill: 'none', stroke: inks.grid },
    ...doses,
    { d: temperatureLine(marks), fill: 'none', stroke: inks.line, strokeWidth: isCrowded ? 1 : 2 },
    ...dots,
  ].filter(({ d }) => d !== '');
}

interface TimeNames {
  weekday(at: Instant): string;
  hour(at: Instant): string;
}

export function chartLabels(
  { degreeTicks, timeTicks, plot, width, height }: ChartLayout,
  names: TimeNames,
): Label[] {
  const labels = degreeTicks.map(({ degrees, y }): Label => ({
    text: `${degrees}°`,
    x: plot.left - 6,
    y: y + LABEL_SIZE / 3,
    textAnchor: 'end',
  }));
  let takenUntil = 0;
  for (const tick of timeTicks) {
    const text = tick.startsDay ? names.weekday(tick.at) : names.hour(tick.at);
    const halfWidth = (text.length * CHARACTER_WIDTH) / 2 + 2;
    const x = Math.min(tick.x, width - halfWidth);
    if (x - halfWidth < takenUntil) continue;
    takenUntil = x + halfWidth;
    labels.push({ text, x, y: height - 4, textAnchor: 'middle' });
  }
  return labels;
}
