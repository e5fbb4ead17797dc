import { formatDate, formatDuration, formatMonth } from '../../utils/dates';
import { formatSignedNumber, formatTemperature } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';

const MAX_NAMED_DISTRICT_COUNT = 2;

const describeFacilities = ({ stage, facilityCount, facilityNames, districts }, t) => {
  if (facilityCount <= 1) return facilityNames[0];
  const facilities = t(`trace.stages.${stage}.facilityCount`, { count: facilityCount });
  if (stage !== 'farm') return facilities;
  const area =
    districts.length > MAX_NAMED_DISTRICT_COUNT
      ? t('trace.timeline.districtCount', { count: districts.length })
      : districts.join(t('trace.timeline.districtSeparator'));
  return area ? t('trace.timeline.facilitiesInArea', { facilities, area }) : facilities;
};

export const getStageTitle = ({ stage, tripCount, minTempC, maxTempC }, { t, locale }) => {
  if (stage === 'transport' && tripCount === 0) return t('trace.timeline.noTrip');
  if (stage !== 'transport' || maxTempC === null) return t(`trace.stages.${stage}.title`);
  const max = formatTemperature(maxTempC, locale);
  return minTempC === maxTempC
    ? t('trace.timeline.carriedAt', { temperature: max })
    : t('trace.timeline.carriedBetween', { min: formatSignedNumber(minTempC, locale), max });
};

export const getStageSummary = (stage, { t, locale }) => {
  if (stage.stage === 'transport' && stage.facilityCount === 0) {
    return t('trace.timeline.directDelivery');
  }
  return joinDetails(
    describeFacilities(stage, t),
    stage.testResult && t(`handovers.testResults.${stage.testResult}`),
    stage.tripMinutes > 0 && formatDuration(stage.tripMinutes, locale),
    stage.tripCount > 0 &&
      stage.lotsWithoutTripCount > 0 &&
      t('trace.timeline.lotsWithoutTrip', { count: stage.lotsWithoutTripCount }),
  );
};

/** Returns one date, one month, or a range of months, whichever covers the stage. */
export const getStagePeriod = ({ startedOn, endedOn }, locale) => {
  if (!startedOn || !endedOn) return '';
  if (startedOn === endedOn) return formatDate(startedOn, locale);
  return [...new Set([formatMonth(startedOn, locale), formatMonth(endedOn, locale)])].join(' – ');
};

/** Returns the failures of `stage`, each with its index as `id`. A deleted event has stage null. */
export const listStageFailures = ({ failures }, stage) =>
  failures.map((failure, id) => ({ ...failure, id })).filter((failure) => failure.stage === stage);
