import dayjs from 'dayjs';

import { formatSignedNumber } from '../../../utils/numbers';

const PRESETS = {
  last30Days: (today) => [today.subtract(29, 'day'), today],
  thisMonth: (today) => [today.startOf('month'), today],
  lastMonth: (today) => {
    const lastDay = today.startOf('month').subtract(1, 'day');
    return [lastDay.startOf('month'), lastDay];
  },
  last12Months: (today) => [today.subtract(1, 'year').add(1, 'day'), today],
};

export const PRESET_NAMES = Object.keys(PRESETS);

const FLOW_SIGNS = { received: 1, produced: 1, used: -1, sent: -1, lost: -1 };

/** `today` and the returned `startDate` and `endDate` are YYYY-MM-DD. Both dates are included. */
export const getPresetPeriod = (presetName, today) => {
  const [startDate, endDate] = PRESETS[presetName](dayjs(today)).map((date) =>
    date.format('YYYY-MM-DD'),
  );
  return { startDate, endDate };
};

export const hasQuantities = (balance) =>
  ['opening', ...Object.keys(FLOW_SIGNS)].some((term) => balance[term] !== 0);

/**
 * Returns one step per term of a balance that has quantities. `change` is signed; `start` and `end`
 * are the stock before and after the step, in percent of the chart's width.
 */
export const buildWaterfall = (balance) => {
  const steps = [{ term: 'opening', change: balance.opening, start: 0, end: balance.opening }];
  for (const [term, sign] of Object.entries(FLOW_SIGNS)) {
    const start = steps.at(-1).end;
    const change = balance[term] && sign * balance[term];
    steps.push({ term, change, start, end: start + change });
  }
  steps.push({ term: 'closing', change: balance.closing, start: 0, end: balance.closing });

  const levels = [0, ...steps.map(({ end }) => end)];
  const minimum = Math.min(...levels);
  const toPercent = (level) => ((level - minimum) * 100) / (Math.max(...levels) - minimum);
  return steps.map((step) => ({ ...step, start: toPercent(step.start), end: toPercent(step.end) }));
};

export const formatStep = ({ term, change }, locale) => {
  const text = formatSignedNumber(change, locale);
  return change > 0 && term in FLOW_SIGNS ? `+${text}` : text;
};
