import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subMonths } from 'date-fns/subMonths';

import { toIsoDate, type DateStyle } from './dates';

/** Two `YYYY-MM-DD` dates, both included. */
export interface DateRange {
  from: string;
  to: string;
}

interface PeriodPreset extends DateRange {
  id: string;
  /** The style in which `from` names the period. */
  labelStyle: DateStyle;
}

function createMonthPreset(date: Date): PeriodPreset {
  const from = toIsoDate(startOfMonth(date));
  return {
    id: `month-${from}`,
    from,
    to: toIsoDate(endOfMonth(date)),
    labelStyle: 'monthYear',
  };
}

function createYearPreset(year: number): PeriodPreset {
  return {
    id: `year-${year}`,
    from: `${year}-01-01`,
    to: `${year}-12-31`,
    labelStyle: 'year',
  };
}

/** Returns the latest three calendar months and two calendar years, newest first. */
export function listPeriodPresets(currentDate: Date): PeriodPreset[] {
  return [
    ...[0, 1, 2].map((offset) =>
      createMonthPreset(subMonths(currentDate, offset)),
    ),
    ...[0, 1].map((offset) =>
      createYearPreset(currentDate.getFullYear() - offset),
    ),
  ];
}
