import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns noon of `localDate` in the device's time zone, which no daylight-saving change skips. */
export function parseLocalDate(localDate: LocalDate): Date {
  return new Date(`${localDate}T12:00:00`);
}
