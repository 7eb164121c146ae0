import { addMonths, countDaysBetween, getWeekStart, padTwoDigits } from './dates';

/** Rows of seven dates. Cells outside the month are null. */
export function buildMonthGrid(monthStart: string, firstWeekday: number): (string | null)[][] {
  const leadingCellCount = countDaysBetween(getWeekStart(monthStart, firstWeekday), monthStart);
  const dayCount = countDaysBetween(monthStart, addMonths(monthStart, 1));
  const weekCount = Math.ceil((leadingCellCount + dayCount) / 7);

  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_cell, columnIndex) => {
      const day = weekIndex * 7 + columnIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? monthStart.slice(0, 8) + padTwoDigits(day) : null;
    }),
  );
}
