/** Returns the smallest range that holds `values` and whose bounds are multiples of `step`. */
export const getAxisRange = (values, step) => {
  const min = Math.floor(Math.min(...values) / step) * step;
  const max = Math.ceil(Math.max(...values) / step) * step;
  return { min, max: Math.max(max, min + step) };
};

/**
 * Maps `samples` (`{ date, value }`, oldest first) into a plot area. The x axis is time; samples
 * that all share one date are spread evenly.
 */
export const projectSamples = (samples, range, { top, width, height }) => {
  const startTime = Date.parse(samples[0].date);
  const duration = Date.parse(samples.at(-1).date) - startTime;
  return samples.map(({ date, value }, index) => {
    const xRatio = duration
      ? (Date.parse(date) - startTime) / duration
      : index / (samples.length - 1);
    const yRatio = (range.max - value) / (range.max - range.min);
    return { x: xRatio * width, y: top + yRatio * height };
  });
};
