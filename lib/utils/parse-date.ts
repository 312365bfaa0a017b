import { isExists } from 'date-fns/isExists';

import type { IsoDate } from '@/types/common';
import type { DateOrder } from '@/types/csv';

import { toIsoDate } from './dates';

const MAX_DATE_TEXT_LENGTH = 64;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const JAPANESE_ERAS = [
  { names: ['令和', '令', 'r'], firstYear: 2019 },
  { names: ['平成', '平', 'h'], firstYear: 1989 },
  { names: ['昭和', '昭', 's'], firstYear: 1926 },
  { names: ['大正', '大', 't'], firstYear: 1912 },
];

// A time with a UTC offset is not matched: its calendar date depends on the time zone.
const LOCAL_TIME_PATTERN = /[ t]\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?(?: ?[ap]m)?$/;
const WEEKDAY_PATTERN =
  /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? | ?\([日月火水木金土]\)$| ?[日月火水木金土]曜日$/;
const COMPACT_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const YEAR_FIRST_PATTERN = /^(\d{4}) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/;
const YEAR_LAST_PATTERN = /^(\d{1,2}) ?[-/.] ?(\d{1,2}) ?[-/.] ?(\d{4})$/;
const ERA_PATTERN = /^([^\d .]{1,2})[ .]?(\d{1,2}|元) ?[-/.年] ?(\d{1,2}) ?[-/.月] ?(\d{1,2}) ?日?$/;
const DAY_FIRST_NAMED_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?[ -]([a-z]{3,})\.?,?[ -](\d{4})$/;
const MONTH_FIRST_NAMED_PATTERN = /^([a-z]{3,})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/;

/** Returns the date in `text`, or null if the date does not exist or its field order is ambiguous. */
export function parseDate(text: string): IsoDate | null {
  const dateText = normalizeDateText(text);
  const numericMatch = YEAR_FIRST_PATTERN.exec(dateText) ?? COMPACT_PATTERN.exec(dateText);
  if (numericMatch) {
    const [, year, month, day] = numericMatch;
    return buildIsoDate(Number(year), Number(month), Number(day));
  }
  const eraMatch = ERA_PATTERN.exec(dateText);
  if (eraMatch) {
    const [, eraName = '', eraYear = '', month, day] = eraMatch;
    return buildIsoDate(toGregorianYear(eraName, eraYear), Number(month), Number(day));
  }
  const dayFirstMatch = DAY_FIRST_NAMED_PATTERN.exec(dateText);
  if (dayFirstMatch) {
    const [, day, monthName = '', year] = dayFirstMatch;
    return buildIsoDate(Number(year), toMonthNumber(monthName), Number(day));
  }
  const monthFirstMatch = MONTH_FIRST_NAMED_PATTERN.exec(dateText);
  if (monthFirstMatch) {
    const [, monthName = '', day, year] = monthFirstMatch;
    return buildIsoDate(Number(year), toMonthNumber(monthName), Number(day));
  }
  return null;
}

/** Returns both readings of a date such as 01/04/2026. A reading that does not exist is null. */
export function parseYearLastDate(text: string): Record<DateOrder, IsoDate | null> {
  const match = YEAR_LAST_PATTERN.exec(normalizeDateText(text));
  if (match === null) return { dayFirst: null, monthFirst: null };
  const [, first, second, year] = match;
  return {
    dayFirst: buildIsoDate(Number(year), Number(second), Number(first)),
    monthFirst: buildIsoDate(Number(year), Number(first), Number(second)),
  };
}

/** Folds case and width, and removes a weekday and a time of day. Returns '' for oversized text. */
function normalizeDateText(text: string): string {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  if (normalizedText.length > MAX_DATE_TEXT_LENGTH) return '';
  // Japanese input methods produce a prolonged sound mark or a minus sign for the hyphen key.
  return normalizedText
    .replace(/[ー−‐–]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(LOCAL_TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '');
}

/** Returns null unless the date exists and `year` has four digits. `month` is 1-based. */
function buildIsoDate(year: number, month: number, day: number): IsoDate | null {
  if (year < 1000 || !isExists(year, month - 1, day)) return null;
  return toIsoDate(new Date(year, month - 1, day));
}

/** Returns NaN for an unknown `eraName` or an `eraYear` of 0. */
function toGregorianYear(eraName: string, eraYear: string): number {
  const era = JAPANESE_ERAS.find(({ names }) => names.includes(eraName));
  const yearNumber = eraYear === '元' ? 1 : Number(eraYear);
  return era && yearNumber > 0 ? era.firstYear + yearNumber - 1 : NaN;
}

/** Returns 0 if `monthName` is not a prefix of an English month name. */
function toMonthNumber(monthName: string): number {
  return MONTH_NAMES.findIndex((name) => name.startsWith(monthName)) + 1;
}
