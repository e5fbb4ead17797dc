import { memo } from 'react';

import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import ListRow from '../listRow';
import { getEventAmount, getEventSubtitle, getEventTitle } from './eventText';

const getIconType = ({ subjectType, kind }) =>
  subjectType === 'handover' ? 'handover' : (kind ?? 'facility');

const getBadgeStatus = ({ localState, isOutsideLedger }) =>
  localState === 'waiting' && isOutsideLedger ? 'queued' : localState;

/** A ledger event, or queued work in the same shape, which has a `localState`. */
const EventRow = ({ event, ...rowProps }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  return (
    <ListRow
      type={getIconType(event)}
      title={getEventTitle(event, t)}
      subtitle={getEventSubtitle(event, translation)}
      value={getEventAmount(event, locale)}
      detail={event.localState ? undefined : formatRelativeDay(event.createdAt, locale)}
      status={getBadgeStatus(event)}
      {...rowProps}
    />
  );
};

export default memo(EventRow);
