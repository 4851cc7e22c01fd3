const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function getMonthName(date: Date): string {
  return MONTH_NAMES[date.getMonth()] ?? '';
}

/** "1 day", "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "80%", or a dash for null. */
export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${Math.round(percent)}%`;
}

/** "Jan 9, 2027". */
export function formatShortDate(date: Date): string {
  return `${getMonthName(date).slice(0, 3)} ${date.getDate()}, ${date.getFullYear()}`;
}

/** "Saturday, January 9". */
export function formatWeekdayDate(date: Date): string {
  return `${WEEKDAY_NAMES[date.getDay()]}, ${getMonthName(date)} ${date.getDate()}`;
}

/** "January 2027". */
export function formatMonth(date: Date): string {
  return `${getMonthName(date)} ${date.getFullYear()}`;
}

/** Minutes and seconds: "12:05". */
export function formatElapsed(elapsedMs: number): string {
  const seconds = Math.floor(elapsedMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Names each source once: "CDL Manual 5.1; CDL Manual 5.2" becomes "CDL Manual 5.1, 5.2". */
export function formatCitations(sourceRef: string): string {
  const sectionsBySource = new Map<string, string[]>();
  for (const citation of new Set(sourceRef.split('; '))) {
    const sectionStart = citation.lastIndexOf(' ') + 1;
    const source = citation.slice(0, sectionStart);
    sectionsBySource.set(source, [...(sectionsBySource.get(source) ?? []), citation.slice(sectionStart)]);
  }
  return [...sectionsBySource].map(([source, sections]) => source + sections.join(', ')).join('; ');
}
