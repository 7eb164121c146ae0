import dayjs from 'dayjs';

import { getWeekday, padTwoDigits } from './dates';

/** Rows of seven dates. Cells outside the month are null. */
export function buildMonthGrid(monthStart: string, firstWeekday: number): (string | null)[][] {
  const leadingCellCount = (getWeekday(monthStart) - firstWeekday + 7) % 7;
  const dayCount = dayjs(monthStart).daysInMonth();
  const weekCount = Math.ceil((leadingCellCount + dayCount) / 7);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = weekIndex * 7 + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? monthStart.slice(0, 8) + padTwoDigits(day) : null;
    }),
  );
}
