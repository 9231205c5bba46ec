import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { DateRange } from '@/domain/calendar/dateRange';

const DATE_PATTERNS = {
  weekday: 'EEE',
  dayOfMonth: 'd',
  numeric: 'M/d',
  monthDay: 'MMM d',
  short: 'EEE, MMM d',
  headline: 'EEEE, MMM d',
  medium: 'MMM d, yyyy',
  long: 'MMMM d, yyyy',
  time: 'h:mm a',
};

/** `isoText` is a `LocalDate`, or a timestamp that is displayed in the device's time zone. */
export function formatDate(isoText: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(isoText), DATE_PATTERNS[style]);
}

/** Returns "Jan 4–10" or "Dec 28–Jan 3". */
export function formatDateRange({ firstDate, lastDate }: DateRange): string {
  const isSameMonth = firstDate.slice(0, 'yyyy-MM'.length) === lastDate.slice(0, 'yyyy-MM'.length);
  const lastText = formatDate(lastDate, isSameMonth ? 'dayOfMonth' : 'monthDay');
  return `${formatDate(firstDate, 'monthDay')}–${lastText}`;
}
