import { TZDate } from '@date-fns/tz';

/** The instant of a wall-clock `time` on `date` in `timeZone`. A skipped or repeated time gives exactly one instant. */
export function toInstant(date: string, time: string, timeZone: string): string {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  const [hours, minutes] = time.split(':').map(Number) as [number, number];
  return new Date(new TZDate(year, month - 1, day, hours, minutes, timeZone).getTime()).toISOString();
}
