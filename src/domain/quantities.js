const GRAMS_PER_KILOGRAM = 1000;

export const toGrams = (kilograms) => Math.round(kilograms * GRAMS_PER_KILOGRAM);

const toKilograms = (grams) => grams / GRAMS_PER_KILOGRAM;

/** Adds weights as integer grams, so that the total has no floating-point error. */
export const sumKilograms = (weightsKg) =>
  toKilograms(weightsKg.reduce((totalGrams, weightKg) => totalGrams + toGrams(weightKg), 0));

export const getYieldPercent = (outputKg, inputKg) => (100 * toGrams(outputKg)) / toGrams(inputKg);
