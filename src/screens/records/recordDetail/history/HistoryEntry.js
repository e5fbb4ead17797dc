import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { View } from 'react-native';

import StatusBadge from '../../../../components/badges/statusBadge';
import { STATUS_APPEARANCES } from '../../../../components/badges/statusBadge/appearances';
import Card from '../../../../components/cards/card';
import IconAvatar from '../../../../components/icons/iconAvatar';
import { getEventAmount } from '../../../../components/lists/eventRow/eventText';
import AppText from '../../../../components/text/appText';
import { formatEventNumber } from '../../../../domain/eventFormat';
import { formatFieldValue, getFieldLabel } from '../../../../domain/fieldFormat';
import { useStyles } from '../../../../themes';
import { useTranslation } from '../../../../translations';
import { formatRelativeDateTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/text';
import FieldRow from '../FieldRow';
import { getComment, getMovedQuantity } from './controller';
import { createStyles } from './styles';

const APPEARANCES = {
  commit: STATUS_APPEARANCES.sealed,
  correct: STATUS_APPEARANCES.corrected,
  arrive: STATUS_APPEARANCES.arrived,
  close: STATUS_APPEARANCES.closed,
  release: STATUS_APPEARANCES.released,
  dispatch: STATUS_APPEARANCES.in_transit,
  recall: STATUS_APPEARANCES.recalled,
  lift_recall: STATUS_APPEARANCES.cancelled,
  send: STATUS_APPEARANCES.sent,
  accept: STATUS_APPEARANCES.accepted,
  reject: STATUS_APPEARANCES.rejected,
  cancel: STATUS_APPEARANCES.cancelled,
  note: { icon: ClipboardPen, tone: 'agency' },
};

const HistoryEntry = ({ entry, kind, isLast }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const styles = useStyles(createStyles);
  const { action, changes, isFailing } = entry;
  const amount = getEventAmount({ kind, amount: getMovedQuantity(entry) }, locale);
  const comment = getComment(entry);

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconAvatar
          size={36}
          {...((!isFailing && APPEARANCES[action]) || STATUS_APPEARANCES.mismatch)}
        />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.body}>
        <View style={styles.titleRow}>
          <AppText variant='rowTitle'>
            {t(`common.eventActions.${action}`, {
              defaultValue: t('records.history.unknownEvent'),
            })}
          </AppText>
          {amount && <AppText variant='label'>{amount}</AppText>}
          {isFailing && <StatusBadge status='mismatch' />}
        </View>
        <AppText color='textSecondary'>{joinDetails(entry.facilityName, entry.actorName)}</AppText>
        <AppText variant='caption' color='textSecondary'>
          {joinDetails(
            formatRelativeDateTime(entry.createdAt, locale),
            formatEventNumber(entry.seq, translation),
          )}
        </AppText>
        {(changes.length > 0 || Boolean(comment)) && (
          <Card style={styles.details}>
            {changes.map(({ field, oldValue, newValue }) => (
              <FieldRow
                key={field.name}
                label={getFieldLabel(field, t)}
                value={formatFieldValue(field, newValue, translation)}
                previousValue={oldValue !== null && formatFieldValue(field, oldValue, translation)}
              />
            ))}
            {Boolean(comment) && <AppText selectable>{comment}</AppText>}
          </Card>
        )}
      </View>
    </View>
  );
};

export default HistoryEntry;
