import { Fragment } from 'react';
import { View } from 'react-native';

import {
  formatEventNumber,
  formatPublicValue,
  getPublicFieldLabel,
  getRecordTitle,
  isReadableField,
} from '../../../domain/eventFormat';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import KeyValueRow from '../../lists/keyValueRow';
import AppText from '../../text/appText';
import Card from '../card';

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
            label={t('trace.failures.sealed', { field: getPublicFieldLabel(field, t) })}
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
