import { roundTo } from '../domain/input/decimal';
import type { Region } from '../domain/limits';
import type { Instant, TemperatureUnit } from '../domain/records';
import { floorToMinute } from '../domain/time';

export interface Locale {
  tag: string;
  region: Region;
  decimalSeparator: ',' | '.';
  temperatureUnit: TemperatureUnit;
  /** Null leaves it to the language tag. */
  uses24HourClock: boolean | null;
}

export function createFormat({ tag, decimalSeparator, uses24HourClock }: Locale) {
  /** Building a formatter is slow, but one that is kept stays in its time zone, and Hermes gives no sign of travel. */
  function dates(options: Intl.DateTimeFormatOptions) {
    let kept: { minute: Instant; formatter: Intl.DateTimeFormat } | undefined;
    return (at: Instant): string => {
      const minute = floorToMinute(Date.now());
      if (kept?.minute !== minute) kept = { minute, formatter: new Intl.DateTimeFormat(tag, options) };
      return kept.formatter.format(at);
    };
  }

  const is24Hour =
    uses24HourClock ?? dates({ hour: 'numeric' })(new Date(2000, 0, 1, 13).getTime()).includes('13');
  const hours: Intl.DateTimeFormatOptions = is24Hour
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', hourCycle: 'h12' };

  return {
    is24Hour,
    /** Never grouped: "1.000 mg" would read as one milligram to half of our users. */
    number: (value: number, mostDecimals = 3) =>
      String(roundTo(value, mostDecimals)).replace('.', decimalSeparator),
    degrees: (value: number) => value.toFixed(1).replace('.', decimalSeparator),
    time: dates({ ...hours, minute: '2-digit' }),
    hour: dates(hours),
    weekday: dates({ weekday: 'short' }),
    day: dates({ weekday: 'short', day: 'numeric', month: 'short' }),
    date: dates({ day: 'numeric', month: 'long', year: 'numeric' }),
    timeZone: () => new Intl.DateTimeFormat(tag).resolvedOptions().timeZone.replace(/_/g, ' '),
  };
}

export type Format = ReturnType<typeof createFormat>;
