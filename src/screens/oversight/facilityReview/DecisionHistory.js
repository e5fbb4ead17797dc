import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';

import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import ExpandableList from '../../../components/lists/expandableList';
import ListRow from '../../../components/lists/listRow';
import AppText from '../../../components/text/appText';
import { formatEventNumber } from '../../../domain/eventFormat';
import { useTranslation } from '../../../translations';
import { formatRelativeDateTime } from '../../../utils/dates';
import { abbreviateHash, joinDetails } from '../../../utils/text';

const APPEARANCES = {
  approve: STATUS_APPEARANCES.approved,
  suspend: STATUS_APPEARANCES.suspended,
  note: { icon: ClipboardPen, tone: 'agency' },
};

const DecisionHistory = ({ inspections, onShowMore }) => {
  const translation = useTranslation();
  const { t, locale } = translation;

  const renderInspection = ({ action, createdAt, note, seq, hash }) => (
    <ListRow variant='flush' {...APPEARANCES[action]} title={t(`common.eventActions.${action}`)}>
      {Boolean(note) && <AppText>{note}</AppText>}
      <AppText variant='caption' color='textSecondary'>
        {joinDetails(
          formatRelativeDateTime(createdAt, locale),
          formatEventNumber(seq, translation),
        )}
      </AppText>
      <AppText variant='hash' color='textSecondary'>
        {abbreviateHash(hash)}
      </AppText>
    </ListRow>
  );

  return (
    <ExpandableList
      title={t('inspection.review.history')}
      items={inspections}
      renderItem={renderInspection}
      onShowMore={onShowMore}
    />
  );
};

export default DecisionHistory;
