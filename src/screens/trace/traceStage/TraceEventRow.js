import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useState } from 'react';
import { View } from 'react-native';

import StatusBadge from '../../../components/badges/statusBadge';
import Touchable from '../../../components/buttons/touchable';
import HashCard from '../../../components/cards/hashCard';
import Icon from '../../../components/icons/icon';
import IconAvatar from '../../../components/icons/iconAvatar';
import KeyValueRow from '../../../components/lists/keyValueRow';
import AppText from '../../../components/text/appText';
import {
  formatEventNumber,
  formatPublicValue,
  getPublicFieldLabel,
} from '../../../domain/eventFormat';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { abbreviateHash, joinDetails } from '../../../utils/text';
import { getEventSummary, getEventTitle } from './controller';
import { createStyles } from './styles';

const TraceEventRow = ({ event }) => {
  const styles = useStyles(createStyles);
  const { t, locale } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isMismatch = event.badge === 'mismatch';

  return (
    <View style={styles.event}>
      <Touchable
        feedback='highlight'
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.eventHeading}
      >
        <IconAvatar
          type={event.kind ?? event.stage}
          tone={isMismatch ? 'error' : event.stage}
          size={40}
        />
        <View style={styles.eventText}>
          <AppText variant='rowTitle'>{getEventTitle(event, t)}</AppText>
          <AppText color='textSecondary'>{getEventSummary(event, { t, locale })}</AppText>
          <AppText variant='caption' color='textSecondary'>
            {joinDetails(formatEventNumber(event.seq, { t, locale }), abbreviateHash(event.hash))}
          </AppText>
          {isMismatch && <StatusBadge status='mismatch' />}
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} color='textSecondary' />
      </Touchable>
      {isExpanded && (
        <View style={styles.eventDetail}>
          <View>
            {event.fields.map(({ field, value }) => (
              <KeyValueRow
                key={field}
                label={getPublicFieldLabel(field, t)}
                value={formatPublicValue(field, value, { t, locale })}
              />
            ))}
          </View>
          <HashCard
            hash={event.hash}
            sealedAt={event.createdAt}
            title={event.createdAt ? undefined : t('trace.failures.stored')}
          />
        </View>
      )}
    </View>
  );
};

export default memo(TraceEventRow);
