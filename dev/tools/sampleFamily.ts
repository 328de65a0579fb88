import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { toCalendarDate } from '../../src/domain/children/age';
import type { Instant, Medicine } from '../../src/domain/records';
import { floorToMinute, HOUR } from '../../src/domain/time';

type Reading = [hoursAgo: number, valueC: number, note?: string];
type Dose = [hoursAgo: number, medicine: Medicine, volumeMl: number, overrideReason?: string];

const ADA_READINGS: Reading[] = [
  [68, 38.2, 'Off her food at nursery'],
  [64, 38.9],
  [58, 39.4, 'Woke up hot and crying'],
  [54, 38.1],
  [48, 38.8],
  [44, 39.1],
  [39, 37.9],
  [34, 39.6, 'Shivering'],
  [31, 38.4],
  [23, 38.3],
  [19.5, 39.5, 'Sleepy, flushed'],
  [17, 38.2],
  [12.5, 38.9],
  [9.5, 37.3],
  [6.5, 37.7],
  [3.5, 38.6],
  [0.4, 39.2, 'Shivering, drinking well'],
];
const ADA_DOSES: Dose[] = [
  [63.8, 'paracetamol', 10],
  [57.8, 'paracetamol', 10],
  [47.8, 'paracetamol', 10],
  [44.1, 'paracetamol', 10, 'Already given'],
  [33.8, 'ibuprofen', 8],
  [26, 'paracetamol', 10],
  [19.25, 'ibuprofen', 8],
  [12.3, 'paracetamol', 10],
  [1.75, 'paracetamol', 10],
];
const BEN_READINGS: Reading[] = [
  [20, 37.6],
  [11, 38.5, 'Pulling at his left ear'],
  [7, 37.8],
  [1.1, 38.4],
];
const BEN_DOSES: Dose[] = [
  [10.8, 'paracetamol', 6],
  [5, 'paracetamol', 6],
];

/** A made-up family, three days into an illness, as the text of a backup file. */
export function sampleFamily(now: Instant): string {
  const ago = (hours: number) => new Date(floorToMinute(now - hours * HOUR)).toISOString();
  const born = (months: number) => toCalendarDate(subDays(subMonths(now, months), 9).getTime());
  const entry = (childId: string, kind: string, index: number, hours: number) => {
    const loggedBy = index % 3 === 2 && hours < 40 ? 'Dad' : 'Mum';
    return {
      id: `${childId}-${kind}-${index}`,
      childId,
      createdBy: loggedBy,
      loggedBy,
      updatedAt: ago(hours),
    };
  };
  const children = [
    {
      id: 'ada',
      name: 'Ada',
      birthDate: born(51),
      kilos: [16, 15.1, 14.3],
      readings: ADA_READINGS,
      doses: ADA_DOSES,
    },
    { id: 'ben', name: 'Ben', birthDate: born(14), kilos: [10.2], readings: BEN_READINGS, doses: BEN_DOSES },
  ];
  const strength = { paracetamol: 24, ibuprofen: 20 };

  return JSON.stringify({
    formatVersion: 1,
    exportedAt: ago(0),
    children: children.map(({ id, name, birthDate }) => ({
      id,
      name,
      birthDate,
      createdAt: ago(9000),
      updatedAt: ago(9000),
    })),
    profileEntries: children.flatMap(({ id, kilos }) =>
      kilos.map((weightKg, index) => {
        const hours = 520 + index * 4100;
        return { ...entry(id, 'weight', index, hours), kind: 'weight', weightKg, recordedAt: ago(hours) };
      }),
    ),
    readings: children.flatMap(({ id, readings }) =>
      readings.map(([hours, valueC, note], index) => ({
        ...entry(id, 'reading', index, hours),
        valueC,
        note,
        method: id === 'ada' ? 'ear' : 'armpit',
        takenAt: ago(hours),
      })),
    ),
    doses: children.flatMap(({ id, doses }) =>
      doses.map(([hours, medicine, volumeMl, overrideReason], index) => ({
        ...entry(id, 'dose', index, hours),
        medicine,
        volumeMl,
        overrideReason,
        strengthMgPerMl: strength[medicine],
        givenAt: ago(hours),
      })),
    ),
    medicineSettings: children.flatMap(({ id, doses }) =>
      [...new Set(doses.map(([, medicine]) => medicine))].map((medicine) => ({
        childId: id,
        medicine,
        lastStrengthMgPerMl: strength[medicine],
      })),
    ),
  });
}
