// A `value` is an ISO instant, a 'YYYY-MM-DD' date, a Date or epoch milliseconds.
// Every result is in Vietnam time, whatever the time zone of the device.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getCurrentTime } from './clock';

dayjs.extend(utc);

// Asia/Ho_Chi_Minh has no daylight saving time.
const UTC_OFFSET_HOURS = 7;
const ISO_DATE_FORMAT = 'YYYY-MM-DD';

const FORMATS = {
  vi: {
    date: 'DD/MM/YYYY',
    shortDate: 'DD/MM',
    month: 'MM/YYYY',
    recentDays: ['Hôm nay', 'Hôm qua'],
    hourUnit: 'giờ',
    minuteUnit: 'phút',
  },
  en: {
    date: 'D MMM YYYY',
    shortDate: 'D MMM',
    month: 'MMM YYYY',
    recentDays: ['Today', 'Yesterday'],
    hourUnit: 'h',
    minuteUnit: 'min',
  },
};

const formatInVietnam = (value, pattern) =>
  dayjs.utc(value).add(UTC_OFFSET_HOURS, 'hour').format(pattern);

export const toVietnamDate = (value) => formatInVietnam(value, ISO_DATE_FORMAT);

export const getToday = () => toVietnamDate(getCurrentTime());

/** Adds months to a 'YYYY-MM-DD' date. A day that the target month lacks becomes its last day. */
export const addMonths = (date, monthCount) =>
  dayjs.utc(date).add(monthCount, 'month').format(ISO_DATE_FORMAT);

/** Returns the ISO instant of `time` ('HH:mm') on `date` ('YYYY-MM-DD') in Vietnam. */
export const toInstant = (date, time) =>
  dayjs.utc(`${date}T${time}`).subtract(UTC_OFFSET_HOURS, 'hour').toISOString();

export const formatDate = (value, locale) => formatInVietnam(value, FORMATS[locale].date);

export const formatShortDate = (value, locale) => formatInVietnam(value, FORMATS[locale].shortDate);

export const formatMonth = (value, locale) => formatInVietnam(value, FORMATS[locale].month);

const formatTime = (value) => formatInVietnam(value, 'HH:mm');

/** Truncates to the minute that the user sees, so that equal times also compare as equal. */
export const toMinuteInstant = (value) => toInstant(toVietnamDate(value), formatTime(value));

export const formatDateTime = (value, locale) =>
  `${formatDate(value, locale)}, ${formatTime(value)}`;

export const formatRelativeDay = (value, locale) => {
  const elapsedDayCount = dayjs.utc(getToday()).diff(dayjs.utc(toVietnamDate(value)), 'day');
  return FORMATS[locale].recentDays[elapsedDayCount] ?? formatDate(value, locale);
};

export const formatRelativeDateTime = (value, locale) =>
  `${formatRelativeDay(value, locale)}, ${formatTime(value)}`;

export const formatDuration = (minuteCount, locale) => {
  const { hourUnit, minuteUnit } = FORMATS[locale];
  const hours = Math.floor(Math.round(minuteCount) / 60);
  const minutes = Math.round(minuteCount) % 60;
  if (hours === 0) return `${minutes} ${minuteUnit}`;
  if (minutes === 0) return `${hours} ${hourUnit}`;
  return `${hours} ${hourUnit} ${minutes} ${minuteUnit}`;
};
