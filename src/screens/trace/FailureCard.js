import { Fragment } from 'react';
import { View } from 'react-native';

import Card from '../../components/cards/card';
import KeyValueRow from '../../components/lists/keyValueRow';
import AppText from '../../components/text/appText';
import { useTranslation } from '../../translations';
import { joinDetails } from '../../utils/text';
import {
  formatEventNumber,
  formatPublicValue,
  getFieldLabel,
  getRecordTitle,
  isReadableField,
} from './eventText';

const FailureCard = ({ failure }) => {
  const translation = useTranslation();
  const { t } = translation;
  const { reason, facilityName, eventSeq } = failure;
  const differences = failure.differences.filter(({ field }) => isReadableField(field, t));

  return (
    <Card tone='error'>
      <View>
        <AppText variant='label' color='error'>
          {getRecordTitle(failure, t)}
        </AppText>
        <AppText variant='caption' color='textSecondary'>
          {joinDetails(facilityName, eventSeq && formatEventNumber(eventSeq, translation))}
        </AppText>
      </View>
      {differences.length === 0 && <AppText>{t(`trace.failures.reasons.${reason}`)}</AppText>}
      {differences.map(({ field, sealed, stored }) => (
        <Fragment key={field}>
          <KeyValueRow
            label={t('trace.failures.sealed', { field: getFieldLabel(field, t) })}
            value={formatPublicValue(field, sealed, translation)}
          />
          <KeyValueRow
            label={t('trace.failures.stored')}
            value={formatPublicValue(field, stored, translation)}
          />
        </Fragment>
      ))}
    </Card>
  );
};

export default FailureCard;
