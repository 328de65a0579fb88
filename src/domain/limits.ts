import type { Medicine } from './records';

/**
 * Every medical figure that the app acts on, with its sources. Settings prints this table.
 * No clinician has reviewed it.
 */

export const SOURCES = {
  ukLicence: {
    title: 'UK product licence for children’s paracetamol',
    url: 'https://www.medicines.org.uk/emc/product/100829/smpc',
  },
  nhsParacetamol: {
    title: 'NHS: Paracetamol for children',
    url: 'https://www.nhs.uk/medicines/paracetamol-for-children/',
  },
  nhsIbuprofen: {
    title: 'NHS: Ibuprofen for children',
    url: 'https://www.nhs.uk/medicines/ibuprofen-for-children/',
  },
  italianGuideline: {
    title: 'Italian Pediatric Society fever guideline',
    url: 'https://doi.org/10.1016/j.clinthera.2009.08.006',
  },
  aapReport: { title: 'AAP: Fever and Antipyretic Use in Children, Pediatrics 2011;127(3)', url: null },
  nps: { title: 'NPS MedicineWise', url: null },
  benuron: { title: 'ben-u-ron package leaflet (Germany)', url: null },
  msf: {
    title: 'MSF Essential Drugs: Ibuprofen',
    url: 'https://medicalguidelines.msf.org/viewport/EssDr/english/ibuprofen-oral-16683877.html',
  },
  healthyChildren: {
    title: 'AAP HealthyChildren: When to call the pediatrician',
    url: 'https://www.healthychildren.org/English/health-issues/conditions/fever/Pages/When-to-Call-the-Pediatrician.aspx',
  },
  nice: { title: 'NICE NG143: Fever in under 5s', url: 'https://www.nice.org.uk/guidance/ng143' },
  healthierTogether: {
    title: 'NHS Healthier Together: Fever',
    url: 'https://healthiertogether.hrch.nhs.uk/parentscarers/worried-your-child-unwell/fever-high-temperature',
  },
  growthTables: { title: 'WHO (to 5 years) and CDC growth tables', url: null },
} as const;

export type SourceId = keyof typeof SOURCES;

/** With no sources, the figure is the app's own. */
type Cited = { sources: readonly SourceId[] };

export type MgLimit = Cited & { mgPerKg: number; maxMg: number };

interface MedicineLimits {
  gap: Cited & { hours: number };
  dailyDoses: Cited & { count: number };
  /** The low end of the guidance range. */
  lowDose: MgLimit;
  /** The suggested dose, which is also the cap on one dose. */
  fullDose: MgLimit;
  daily: MgLimit;
  doctorFirst: Cited & { underMonths: number; underMonthsInNorthAmerica: number; underKg: number | null };
}

export const DOSE_LIMITS: Record<Medicine, MedicineLimits> = {
  paracetamol: {
    gap: { hours: 4, sources: ['ukLicence', 'nhsParacetamol'] },
    dailyDoses: { count: 4, sources: ['ukLicence', 'nhsParacetamol'] },
    lowDose: { mgPerKg: 10, maxMg: 500, sources: ['italianGuideline', 'aapReport', 'ukLicence'] },
    fullDose: { mgPerKg: 15, maxMg: 1000, sources: ['italianGuideline', 'aapReport'] },
    daily: { mgPerKg: 60, maxMg: 4000, sources: ['benuron', 'nps'] },
    doctorFirst: { underMonths: 3, underMonthsInNorthAmerica: 3, underKg: null, sources: ['aapReport'] },
  },
  ibuprofen: {
    gap: { hours: 6, sources: ['nhsIbuprofen', 'nps'] },
    dailyDoses: { count: 3, sources: ['nhsIbuprofen', 'nps'] },
    lowDose: { mgPerKg: 5, maxMg: 200, sources: ['msf'] },
    fullDose: { mgPerKg: 10, maxMg: 400, sources: ['msf'] },
    daily: { mgPerKg: 30, maxMg: 1200, sources: ['msf'] },
    doctorFirst: {
      underMonths: 3,
      underMonthsInNorthAmerica: 6,
      underKg: 5,
      sources: ['nhsIbuprofen', 'aapReport'],
    },
  },
};

export const ADVICE_LIMITS = {
  paracetamolExcess: { mgPerKg: 75, lastsDays: 7, sources: [] },
  newbornFever: { underMonths: 3, fromC: 38, sources: ['healthyChildren'] },
  newbornLow: { underMonths: 3, underC: 36, sources: ['healthierTogether'] },
  babyFever: { underMonths: 6, fromC: 39, sources: ['nice'] },
  veryHighFever: { fromC: 40, sources: ['healthyChildren'] },
  lowTemperature: { underC: 36, sources: ['healthierTogether'] },
  longFever: { days: 5, sources: ['nice'] },
  longMedicine: { days: 3, sources: ['ukLicence', 'nhsParacetamol'] },
} as const satisfies Record<string, Cited & Record<string, unknown>>;

/** Girls' −3 SD to boys' 97th centile. The last row serves older ages. */
export const WEIGHT_BANDS = {
  sources: ['growthTables'],
  rows: [
    { months: 0, lowKg: 2.0, highKg: 4.4 },
    { months: 1, lowKg: 2.7, highKg: 5.7 },
    { months: 2, lowKg: 3.4, highKg: 7.0 },
    { months: 3, lowKg: 4.0, highKg: 7.9 },
    { months: 6, lowKg: 5.1, highKg: 9.7 },
    { months: 12, lowKg: 6.3, highKg: 11.8 },
    { months: 24, lowKg: 8.1, highKg: 15.1 },
    { months: 36, lowKg: 9.6, highKg: 18.0 },
    { months: 48, lowKg: 10.9, highKg: 20.9 },
    { months: 60, lowKg: 12.1, highKg: 23.8 },
    { months: 72, lowKg: 14.3, highKg: 28.3 },
    { months: 96, lowKg: 17.1, highKg: 37.4 },
    { months: 120, lowKg: 20.5, highKg: 49.4 },
    { months: 144, lowKg: 25.5, highKg: 63.3 },
    { months: 168, lowKg: 31.9, highKg: 77.0 },
    { months: 192, lowKg: 37.4, highKg: 89.0 },
  ],
} as const;

/** A two-letter country code, where the phone gives one. */
export type Region = string | null;

export const isNorthAmerica = (region: Region): boolean => region === 'US' || region === 'CA';

/** The age under which a doctor should be asked first. */
export function youngestMonths(medicine: Medicine, region: Region): number {
  const { underMonths, underMonthsInNorthAmerica } = DOSE_LIMITS[medicine].doctorFirst;
  return isNorthAmerica(region) ? underMonthsInNorthAmerica : underMonths;
}
