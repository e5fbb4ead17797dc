import { formatTime, toInstant, toVietnamDate } from '../utils/dates';

/** Truncates to the minute that the user sees, so that equal times also compare as equal. */
export const toMinuteInstant = (value) => toInstant(toVietnamDate(value), formatTime(value));
