import { formatDate } from '../../../utils/dates';
import { formatKg, formatNumber, formatPercent } from '../../../utils/numbers';
import { joinDetails, preventLineBreaks } from '../../../utils/text';

export const hasFailedSeedTest = ({ stages }) =>
  stages.some(({ testResult }) => testResult === 'fail');

export const describeShelfLife = ({ packedOn, expiresOn }, { t, locale }) =>
  joinDetails(
    packedOn && t('trace.result.packedOn', { date: formatDate(packedOn, locale) }),
    expiresOn &&
      preventLineBreaks(t('trace.result.useBy', { date: formatDate(expiresOn, locale) })),
  );

export const describeMangroveRange = ({ minPct, maxPct }, { t, locale }) =>
  minPct === maxPct
    ? t('trace.origin.declared')
    : t('trace.origin.declaredRange', {
        min: formatNumber(minPct, locale, 0),
        max: formatPercent(Math.round(maxPct), locale),
      });

/** Returns `{ label, value }` for each product field that has a value. */
export const listProductFacts = (product, { t, locale }) =>
  Object.entries({
    species: (species) => t(`common.species.${species}`, { defaultValue: species }),
    productForm: (form) => t(`common.productForms.${form}`, { defaultValue: form }),
    netKg: (netKg) => formatKg(netKg, locale),
    processedOn: (date) => formatDate(date, locale),
    packedOn: (date) => formatDate(date, locale),
    expiresOn: (date) => formatDate(date, locale),
  })
    .filter(([field]) => product[field])
    .map(([field, formatValue]) => ({
      label: t(`trace.product.${field}`),
      value: formatValue(product[field]),
    }));
