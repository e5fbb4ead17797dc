import { AxeBuilder } from '@axe-core/playwright';
import { createTranslator } from '../../src/translations';
import { expect, test as baseTest } from '../e2e/support/fixtures';

const TRANSITION_MS = 500;
const SERIOUS_IMPACTS = ['serious', 'critical'];

// The default variant is last, so that a test continues in it after a capture.
const VARIANTS = [
  { directory: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { directory: '320', colorScheme: 'light', viewport: { width: 320, height: 640 } },
  { directory: '390', colorScheme: 'light', viewport: { width: 390, height: 844 } },
];

const listSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
};

export { expect };

export const test = baseTest.extend({
  language: ({ locale }, provide) => provide(new Intl.Locale(locale).language),

  t: ({ language }, provide) => provide(createTranslator(language)),

  /** Saves the current screen in every variant and checks its accessibility. */
  capture: ({ page, language }, provide, { title }) =>
    provide(async (suffix) => {
      const name = suffix ? `${title}-${suffix}` : title;
      for (const { directory, colorScheme, viewport } of VARIANTS) {
        await page.emulateMedia({ colorScheme });
        await page.setViewportSize(viewport);
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({ path: `screenshots/${language}/${directory}/${name}.png` });
      }
      expect.soft(await listSeriousViolations(page), `Accessibility of ${name}`).toEqual([]);
    }),
});
