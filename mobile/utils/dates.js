import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { ru } from "date-fns/locale/ru";
import { parseISO } from "date-fns/parseISO";

// A "local date" is a YYYY-MM-DD string that is never converted through UTC.
// A "timestamp" is an ISO 8601 string with a zone, displayed in the phone's time zone.

const LOCALES = { en: enGB, ru };
const RELATIVE_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

export function toLocalDate(date) {
  return format(date, "yyyy-MM-dd");
}

/** Returns the start of `localDate` in the phone's time zone. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

/** Formats a local date or a timestamp as "9 January 2027". */
export function formatDate(isoText, language) {
  return format(parseISO(isoText), "d MMMM yyyy", { locale: LOCALES[language] });
}

/** Formats a local date or a timestamp as "9 Jan". */
export function formatShortDate(isoText, language) {
  return format(parseISO(isoText), "d MMM", { locale: LOCALES[language] });
}

/** Formats a timestamp as "9 Jan 2027, 10:24". */
export function formatDateTime(timestamp, language) {
  return format(parseISO(timestamp), "d MMM yyyy, HH:mm", { locale: LOCALES[language] });
}

export function formatTime(timestamp) {
  return format(parseISO(timestamp), "HH:mm");
}

/** Returns "yesterday", "today", "tomorrow" or "other" for a local date or a timestamp. */
export function getRelativeDay(isoText, now = new Date()) {
  return RELATIVE_DAYS[differenceInCalendarDays(parseISO(isoText), now)] ?? "other";
}
