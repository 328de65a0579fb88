import type { ChartSpec } from '../domain/chart/layout';
import type { ChildOverview } from '../domain/children/overview';
import { toMg, totalMicrograms } from '../domain/dosing/quantities';
import { dosesOf } from '../domain/dosing/situation';
import { newest } from '../domain/order';
import {
  isDose,
  MEDICINES,
  timeOf,
  type Dose,
  type Instant,
  type LogEntry,
  type Reading,
  type TemperatureUnit,
} from '../domain/records';
import { summariseIllness, type IllnessSummary } from '../domain/report/summary';
import { DAY } from '../domain/time';
import { ageAndBirth, weightText } from './childPhrases';
import { doseTitle, givenAmount, medicineName, medicineWord, mgPerKgText, mgText } from './dosePhrases';
import { readingTitle, temperatureText } from './temperaturePhrases';
import { dotted, type Words } from './words';

interface Fact {
  label: string;
  value: string;
  detail: string;
}

export interface ReportTable {
  title: string;
  columns: string[];
  rows: string[][];
}

/** The report in words. The screen, the text file and the page only lay it out. */
export interface Report {
  title: string;
  age: string;
  period: string;
  facts: Fact[];
  chart: Omit<ChartSpec, 'width' | 'height'>;
  days: ReportTable;
  log: ReportTable;
  provenance: string;
}

const NOTHING = '–';

// Never "yesterday": the report is read on another day.
const stamp = ({ format }: Words, at: Instant) => `${format.day(at)}, ${format.time(at)}`;

function keyFacts(
  words: Words,
  { child, readings, doses }: ChildOverview,
  illness: IllnessSummary,
  unit: TemperatureUnit,
): Fact[] {
  const { t, format } = words;
  const fact = <Known>(
    label: string,
    known: Known | null | undefined,
    describe: (known: Known) => [string, string],
  ): Fact => {
    const [value, detail] = known ? describe(known) : [t('report.none'), ''];
    return { label, value, detail };
  };
  const describeReading = (reading: Reading): [string, string] => [
    temperatureText(words, reading, unit),
    `${stamp(words, reading.takenAt)} (${t(`method.${reading.method}`).toLowerCase()})`,
  ];
  return [
    fact(t('report.weight'), child.weighings[0], ({ weightKg, recordedAt }) => [
      weightText(words, weightKg),
      format.date(recordedAt),
    ]),
    fact(t('report.feverBegan'), illness.feverBegan, (at) => [
      format.day(at),
      at < illness.from ? t('report.orEarlier') : format.time(at),
    ]),
    fact(t('report.peak'), illness.peak, describeReading),
    fact(t('report.latest'), newest(readings, timeOf), describeReading),
    ...MEDICINES.map((medicine) =>
      fact(
        t('report.lastDose', { medicine: medicineWord(words, medicine) }),
        newest(dosesOf(medicine, doses), timeOf),
        (dose) => [
          mgText(words, dose.mg),
          dose.givenAt < illness.from ? format.date(dose.givenAt) : stamp(words, dose.givenAt),
        ],
      ),
    ),
    ...illness.overDailyLimit.map(({ medicine, mg, until }) => ({
      label: t('report.overDailyLimit', { medicine: medicineWord(words, medicine) }),
      value: mgText(words, mg),
      detail: dotted(
        mgPerKgText(words, mg, child.weightKg),
        t('report.dayUntil', { time: stamp(words, until) }),
      ),
    })),
    ...MEDICINES.flatMap((medicine) => {
      const detail = child.avoid[medicine];
      return detail === undefined
        ? []
        : { label: t('report.avoid'), value: medicineName(words, medicine), detail };
    }),
  ];
}

function dayTotal(words: Words, doses: Dose[], weightKg: number | null): string {
  if (doses.length === 0) return NOTHING;
  const mg = toMg(totalMicrograms(doses));
  return dotted(
    words.t('counts.doses', { count: doses.length }),
    mgText(words, mg),
    mgPerKgText(words, mg, weightKg),
  );
}

function logRow(words: Words, entry: LogEntry, unit: TemperatureUnit): string[] {
  const { t } = words;
  const [title, ...details] = isDose(entry)
    ? [
        doseTitle(words, entry),
        givenAmount(words, entry),
        entry.overrideReason && t('history.overrideReason', { reason: entry.overrideReason }),
      ]
    : [readingTitle(words, entry, unit), t(`method.${entry.method}`)];
  return [stamp(words, timeOf(entry)), title, dotted(...details, entry.note), entry.loggedBy ?? ''];
}

export function writeReport(
  words: Words,
  overview: ChildOverview,
  unit: TemperatureUnit,
  now: Instant,
): Report {
  const { t, format } = words;
  const { child, readings, doses } = overview;
  const illness = summariseIllness(overview, now);
  return {
    title: t('report.heading', { name: child.name }),
    age: ageAndBirth(words, child.birthDate, now),
    period: t('report.period', {
      from: format.date(illness.from),
      to: format.date(now),
      time: format.time(now),
      zone: format.timeZone(),
    }),
    facts: keyFacts(words, overview, illness, unit),
    chart: { readings, doses, unit, from: Math.min(illness.days[0]?.day ?? now, now - DAY), to: now },
    days: {
      title: t('report.byDay'),
      columns: [
        t('report.day'),
        t('report.peak'),
        ...MEDICINES.map((medicine) => medicineName(words, medicine)),
      ],
      rows: illness.days.map((day) => [
        format.day(day.day),
        day.peak ? temperatureText(words, day.peak, unit) : NOTHING,
        ...MEDICINES.map((medicine) => dayTotal(words, dosesOf(medicine, day.doses), child.weightKg)),
      ]),
    },
    log: {
      title: t('report.entries'),
      columns: [t('report.time'), t('report.entry'), t('report.details'), t('report.loggedBy')],
      rows: illness.entries.map((entry) => logRow(words, entry, unit)),
    },
    provenance: t('report.provenance'),
  };
}
