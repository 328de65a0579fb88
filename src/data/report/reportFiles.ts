import { toCalendarDate } from '../../domain/children/age';
import type { Report } from '../../i18n/report';
import type { Words } from '../../i18n/words';
import type { TextFile } from '../device/device';
import { reportPage } from './reportPage';

// The child's name stays out of the file name, which other apps show and store.
const fileName = (report: Report, ending: string) =>
  `feverlight-report-${toCalendarDate(report.chart.to)}.${ending}`;

export const reportAsPage = (report: Report, words: Words): TextFile => ({
  name: fileName(report, 'html'),
  type: 'text/html',
  text: reportPage(report, words),
});

export function reportAsText(report: Report, words: Words): TextFile {
  const { days, log } = report;
  const dayLines = days.rows.flatMap((row) =>
    row.map((cell, column) => (column ? `  ${days.columns[column]}: ${cell}` : cell)),
  );
  const logLines = log.rows.map((row) =>
    row
      .filter(Boolean)
      .join(' | ')
      .replace(/\s*\n\s*/g, ' '),
  );
  const paragraphs = [
    [report.title, report.age, report.period],
    report.facts.map(({ label, value, detail }) => `${label}: ${[value, detail].filter(Boolean).join(', ')}`),
    ...(logLines.length > 0
      ? [
          [days.title.toUpperCase(), ...dayLines],
          [log.title.toUpperCase(), ...logLines],
        ]
      : [[words.t('report.empty')]]),
    [report.provenance],
  ];
  const text = paragraphs.map((lines) => `${lines.join('\n')}\n`).join('\n');
  return { name: fileName(report, 'txt'), type: 'text/plain', text };
}
