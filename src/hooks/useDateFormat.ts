import type { DateRange } from '@/domain/calendar/dateRange';
import type { LocalDate } from '@/domain/calendar/localDate';
import { formatDate, formatDateRange } from '@/i18n/formatDate';
import { useAppStore } from './useAppStore';

type DateFormat = {
  /** Returns "Thu, Jan 14" or "Dec 30, 2026". */
  formatDay: (localDate: LocalDate) => string;
  /** Returns "Jan 4–10", "Dec 21–27, 2026" or "Dec 28, 2026–Jan 3, 2027". */
  formatWeek: (range: DateRange) => string;
};

function getYear(localDate: LocalDate): string {
  return localDate.slice(0, 'yyyy'.length);
}

/** Formatters that include the year of any date outside the current year. */
export function useDateFormat(): DateFormat {
  const currentYear = useAppStore((state) => getYear(state.today));

  function formatDay(localDate: LocalDate): string {
    return formatDate(localDate, getYear(localDate) === currentYear ? 'short' : 'medium');
  }

  function formatWeek(range: DateRange): string {
    const year = getYear(range.firstDate);
    if (year !== getYear(range.lastDate)) {
      return `${formatDate(range.firstDate, 'medium')}–${formatDate(range.lastDate, 'medium')}`;
    }
    return year === currentYear ? formatDateRange(range) : `${formatDateRange(range)}, ${year}`;
  }

  return { formatDay, formatWeek };
}
