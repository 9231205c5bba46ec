import { lightFormat } from 'date-fns/lightFormat';

/** A calendar date without a time zone, as `yyyy-MM-dd`. String order is date order. */
export type LocalDate = string;

export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}
