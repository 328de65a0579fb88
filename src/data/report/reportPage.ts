import {
  chartLabels,
  chartShapes,
  LABEL_SIZE,
  markerPath,
  type ChartInks,
  type Shape,
} from '../../domain/chart/drawing';
import { layoutChart } from '../../domain/chart/layout';
import { MEDICINES } from '../../domain/records';
import type { Severity } from '../../domain/temperature/severity';
import { medicineName } from '../../i18n/dosePhrases';
import type { Report, ReportTable } from '../../i18n/report';
import type { Words } from '../../i18n/words';
import { markup } from './html';

// Each band is darker than the one below it, so the scale survives a black and white printer.
const BANDS: Record<Severity, string> = {
  low: '#f1f5f9',
  normal: '#f7fef9',
  raised: '#fef6d0',
  fever: '#ffe4c7',
  high: '#fbcaca',
  veryHigh: '#d5b8f2',
};

const PRINT_INKS: ChartInks = {
  line: '#111',
  grid: '#bbb',
  paper: '#fff',
  band: (severity) => BANDS[severity],
  dot: () => '#111',
  medicine: () => '#111',
};

const STYLE = markup`
@page { margin: 14mm; }
body { font: 13px/1.35 system-ui, sans-serif; color: #111; background: #fff; max-width: 720px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere; }
h1 { font-size: 24px; margin: 0; }
h2 { font-size: 12px; letter-spacing: 0.08em; text-transform: uppercase; margin: 16px 0 4px; break-after: avoid; }
p { margin: 2px 0; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(190px, 1fr)); gap: 8px; margin: 12px 0 0; }
dl div { border: 1px solid #999; border-radius: 6px; padding: 6px 10px; }
dt, .aside { color: #444; font-size: 12px; }
dd { margin: 0; }
dd b { display: block; font-size: 17px; }
figure { margin: 0; text-align: center; break-inside: avoid; }
figcaption svg { margin: 0 4px -2px 16px; }
table { width: 100%; border-collapse: collapse; font-size: 12px; }
th, td { text-align: left; vertical-align: top; padding: 3px 10px 3px 0; border-bottom: 1px solid #ccc; overflow-wrap: normal; }
td:nth-child(n + 3) { min-width: 3em; overflow-wrap: anywhere; }
th { border-color: #111; }
tr { break-inside: avoid; }
footer { margin-top: 12px; }
@media print { body { padding: 0; } }
@media print, (min-width: 600px) { td:nth-child(-n + 2) { white-space: nowrap; } }
@media screen and (max-width: 599px) {
  dl { grid-template-columns: 1fr 1fr; }
  figure > svg { font-size: 20px; overflow: visible; }
  td:first-child { min-width: 6em; }
  td:nth-child(2) { min-width: 4.5em; }
}`;

const path = ({
  d,
  fill,
  stroke = 'none',
  strokeWidth = 1,
  strokeOpacity = 1,
  strokeDasharray = 'none',
}: Shape) =>
  markup`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-opacity="${strokeOpacity}" stroke-dasharray="${strokeDasharray}"/>`;

function figure(report: Report, words: Words) {
  const layout = layoutChart({ ...report.chart, width: 700, height: 230 });
  const labels = chartLabels(layout, words.format).map(
    ({ x, y, text, textAnchor }) =>
      markup`<text x="${x}" y="${y}" text-anchor="${textAnchor}">${text}</text>`,
  );
  const legend = MEDICINES.map(
    (medicine) =>
      markup`<svg width="14" height="14" aria-hidden="true"><path d="${markerPath(medicine, { x: 7, y: 7 })}"/></svg>${medicineName(words, medicine)}`,
  );
  const title = words.t('report.chart');
  return markup`<h2>${title}</h2>
<figure>
<svg viewBox="0 0 ${layout.width} ${layout.height}" font-size="${LABEL_SIZE}" role="img" aria-label="${title}">${chartShapes(layout, PRINT_INKS).map(path)}${labels}</svg>
<figcaption>${legend}</figcaption>
</figure>`;
}

const table = ({ title, columns, rows }: ReportTable) => markup`<h2>${title}</h2>
<table>
<thead><tr>${columns.map((column) => markup`<th>${column}</th>`)}</tr></thead>
<tbody>${rows.map((row) => markup`<tr>${row.map((cell) => markup`<td>${cell}</td>`)}</tr>\n`)}</tbody>
</table>`;

/** One file with no scripts and no requests, so it opens and prints anywhere. */
export const reportPage = (report: Report, words: Words): string =>
  markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${report.title}</title>
<style>${STYLE}</style>
</head>
<body>
<h1>${report.title}</h1>
<p>${report.age}</p>
<p class="aside">${report.period}</p>
<dl>${report.facts.map(({ label, value, detail }) => markup`<div><dt>${label}</dt><dd><b>${value}</b>${detail}</dd></div>\n`)}</dl>
${report.log.rows.length > 0 ? [figure(report, words), table(report.days), table(report.log)] : markup`<h2>${words.t('report.empty')}</h2>`}
<footer class="aside">${report.provenance}</footer>
</body>
</html>
`.source;
