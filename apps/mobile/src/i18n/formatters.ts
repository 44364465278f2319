// Intl.DateTimeFormat is not used: on Hermes its Hindi output depends on the operating system.
import { MS_PER_MINUTE, toLocalDate } from '../domain/dates';
import type { Language, LocalDate } from '../domain/types';
import { calendarNames } from './calendarNames';

const BYTES_PER_KB = 1000;
const BYTE_UNITS = ['KB', 'MB', 'GB'];

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "Saturday" */
export function formatWeekday(date: LocalDate, language: Language): string {
  return calendarNames[language].weekdays[new Date(date).getUTCDay()];
}

/** "Sat" */
export function formatShortWeekday(date: LocalDate, language: Language): string {
  return calendarNames[language].shortWeekdays[new Date(date).getUTCDay()];
}

/** "January" */
export function formatMonth(date: LocalDate, language: Language): string {
  return calendarNames[language].months[new Date(date).getUTCMonth()];
}

/** "16 January" */
export function formatDayAndMonth(date: LocalDate, language: Language): string {
  return `${new Date(date).getUTCDate()} ${formatMonth(date, language)}`;
}

/** "16 January 2027" */
export function formatDateWithYear(date: LocalDate, language: Language): string {
  return `${formatDayAndMonth(date, language)} ${new Date(date).getUTCFullYear()}`;
}

/** "Saturday 16 January" or "शनिवार, 16 जनवरी" */
export function formatDate(date: LocalDate, language: Language): string {
  const separator = language === 'hi' ? ', ' : ' ';
  return formatWeekday(date, language) + separator + formatDayAndMonth(date, language);
}

function getHindiDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 20) return 'रात';
  if (hour < 12) return 'सुबह';
  return hour < 16 ? 'दोपहर' : 'शाम';
}

/** "6:00 pm" or "शाम 6 बजे" */
export function formatTime(minuteOfDay: number, language: Language): string {
  const hour = Math.floor(minuteOfDay / 60);
  const minute = minuteOfDay % 60;
  const clockHour = hour % 12 || 12;
  const clockTime = `${clockHour}:${padTwoDigits(minute)}`;
  if (language === 'en') return `${clockTime} ${hour < 12 ? 'am' : 'pm'}`;
  return `${getHindiDayPeriod(hour)} ${minute === 0 ? clockHour : clockTime} बजे`;
}

/** "6:00 pm", for the instant `timeMs` at `utcOffsetMinutes`. */
export function formatTimeOfDay(
  timeMs: number,
  utcOffsetMinutes: number,
  language: Language,
): string {
  const date = toLocalDate(timeMs, utcOffsetMinutes);
  const minuteOfDay = Math.floor((timeMs - Date.parse(date)) / MS_PER_MINUTE) + utcOffsetMinutes;
  return formatTime(minuteOfDay, language);
}

/** "Sunday 31 January, 6:00 pm", for the instant `timeMs` at `utcOffsetMinutes`. */
export function formatDateTime(
  timeMs: number,
  utcOffsetMinutes: number,
  language: Language,
): string {
  const date = toLocalDate(timeMs, utcOffsetMinutes);
  return `${formatDate(date, language)}, ${formatTimeOfDay(timeMs, utcOffsetMinutes, language)}`;
}

/** "2:05", rounded down to the second. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${padTwoDigits(secondCount % 60)}`;
}

/** "420 KB", "4.2 MB" or "86 MB", in the decimal units that phones show in their settings. */
export function formatByteSize(byteCount: number): string {
  let size = Math.ceil(byteCount / BYTES_PER_KB);
  let unitIndex = 0;
  while (Math.round(size) >= BYTES_PER_KB && unitIndex < BYTE_UNITS.length - 1) {
    size /= BYTES_PER_KB;
    unitIndex += 1;
  }
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}
