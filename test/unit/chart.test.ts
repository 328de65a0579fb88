import { chartLabels } from '../../src/domain/chart/drawing';
import { layoutChart, nearestMark, temperatureLine } from '../../src/domain/chart/layout';
import { HOUR, MINUTE } from '../../src/domain/time';
import { createFormat } from '../../src/i18n/format';
import { aDose, aReading, at, LOCALES } from '../support/builders';

const layout = (fields) =>
  layoutChart({
    readings: [],
    doses: [],
    from: at('00:00'),
    to: at('00:00', 1),
    unit: 'C',
    width: 290,
    height: 300,
    ...fields,
  });

test('positions follow elapsed time', () => {
  const { marks, plot } = layout({
    readings: ['18:00', '00:00', '01:00'].map((time) => aReading(38, at(time))),
  });
  expect(marks.map(({ x }) => x - plot.left)).toEqual([0, 10, 180]);
});

test.each(['C', 'F'])('34 and 43 °C lie inside the plot and inside their bands, in °%s', (unit) => {
  const { marks, plot, bands } = layout({
    unit,
    readings: [aReading(34, at('01:00')), aReading(43, at('02:00'))],
  });
  expect(marks[0].y).toBeLessThan(plot.bottom);
  expect(marks[1].y).toBeGreaterThan(plot.top);
  expect(marks.map(({ y }) => bands.find(({ top, bottom }) => y > top && y < bottom).severity)).toEqual([
    'low',
    'veryHigh',
  ]);
});

test('no line bridges a gap of more than 12 hours', () => {
  const times = [at('00:00'), at('12:00'), at('00:01', 1)];
  const { marks } = layout({
    to: at('00:00', 2),
    readings: times.map((time) => aReading(38, time)),
    doses: [aDose({ givenAt: at('18:00') })],
  });
  expect(temperatureLine(marks).replace(/[^ML]/g, '')).toBe('MLM');
});

test('the night on which the clocks go forward is an hour shorter', () => {
  const from = Date.parse('2027-03-27T17:00Z');
  const { timeTicks } = layout({ from, to: from + 24 * HOUR });
  expect(timeTicks.map((tick) => new Date(tick.at).getHours())).toEqual([18, 0, 6, 12, 18]);
  expect(timeTicks.slice(1).map(({ x }, index) => Math.round(x - timeTicks[index].x))).toEqual([
    60, 50, 60, 60,
  ]);
});

test('a touch picks the nearest of 300 readings, and below the plot the nearest dose', () => {
  const readings = Array.from({ length: 300 }, (_, index) => aReading(38, at('00:00') + index * 4 * MINUTE));
  const doses = [aDose(), aDose({ medicine: 'ibuprofen' })];
  const chart = layout({ readings, doses });
  expect(chart.marks.filter((mark) => nearestMark(chart, mark) !== mark)).toEqual([]);
  expect(nearestMark(chart, { x: 0, y: chart.plot.bottom + 1 }).entry).toBe(doses[0]);
});

test('doses with no reading can be picked from anywhere', () => {
  const dose = aDose();
  expect(nearestMark(layout({ doses: [dose] }), { x: 50, y: 50 }).entry).toBe(dose);
});

test('labels that would overlap on a narrow screen are left out', () => {
  const days = (width) =>
    chartLabels(layout({ from: at('12:00', -7), to: at('12:00'), width }), createFormat(LOCALES.GB)).filter(
      ({ textAnchor }) => textAnchor === 'middle',
    );
  expect([days(340).length, days(200).length]).toEqual([7, 4]);
});
