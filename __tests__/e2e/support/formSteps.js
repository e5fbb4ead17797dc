import { clickButton, fillField } from './pageSteps';

export const continueToReview = async (page) => {
  await clickButton(page, 'Continue');
  await clickButton(page, 'Continue');
};

/** Takes a hatchery from Home to the review of the seed batch NC-PL15-0412. */
export const reviewSeedBatch = async (page) => {
  await clickButton(page, 'Seed batch');
  await fillField(page, 'Batch code', 'NC-PL15-0412');
  await fillField(page, 'Broodstock origin', 'Rạch Gốc coast');
  await fillField(page, 'Quantity', '2,000,000');
  await page.getByRole('radio', { name: 'Passed' }).click();
  await continueToReview(page);
};
