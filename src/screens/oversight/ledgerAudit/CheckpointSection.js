import { useState } from 'react';

import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import Button from '../../../components/buttons/button';
import HashCard from '../../../components/cards/hashCard';
import NoticeBanner from '../../../components/cards/noticeBanner';
import SectionHeader from '../../../components/lists/sectionHeader';
import AppText from '../../../components/text/appText';
import { formatEventNumber } from '../../../domain/eventFormat';
import useSharing from '../../../hooks/useSharing';
import { useTranslation } from '../../../translations';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import ActionConfirmation from '../../common/ActionConfirmation';
import RetryNotice from '../RetryNotice';

/** `comparison` is the result of useCheckpoint. */
const CheckpointSection = ({ comparison }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const { shareText } = useSharing();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { checkpoint, hasConflict, isComparing, error, replaceCheckpoint } = comparison;
  const savedTime = checkpoint && formatDateTime(checkpoint.savedAt, locale);

  // `seq:hash` is the argument format of scripts/verify-ledger.mjs.
  const shareCheckpoint = () =>
    shareText({
      title: t('reports.checkpoint.title'),
      message: `${t('reports.checkpoint.shareMessage', { time: savedTime })}\n${checkpoint.seq}:${checkpoint.hash}`,
    });

  return (
    <>
      <SectionHeader variant='flush' title={t('reports.checkpoint.title')} />
      {hasConflict && (
        <NoticeBanner
          {...STATUS_APPEARANCES.mismatch}
          title={t('reports.checkpoint.conflictTitle')}
          message={t(`reports.checkpoint.conflicts.${checkpoint.status}`)}
        />
      )}
      {!hasConflict && !error && (
        <NoticeBanner
          tone={isComparing ? 'info' : 'success'}
          message={
            isComparing ? t('reports.checkpoint.comparing') : t('reports.checkpoint.matches')
          }
        />
      )}
      <RetryNotice query={comparison} title={t('reports.checkpoint.notCompared')} />
      {checkpoint && (
        <HashCard
          title={joinDetails(formatEventNumber(checkpoint.seq, translation), savedTime)}
          hash={checkpoint.hash}
          onShare={shareCheckpoint}
        />
      )}
      <AppText color='textSecondary'>{t('reports.checkpoint.explanation')}</AppText>
      {hasConflict && replaceCheckpoint && (
        <Button
          variant='danger'
          label={t('reports.checkpoint.replace.label')}
          onPress={() => setIsSheetVisible(true)}
        />
      )}
      <ActionConfirmation
        isVisible={isSheetVisible}
        title={t('reports.checkpoint.replace.title')}
        message={t('reports.checkpoint.replace.message')}
        confirmLabel={t('reports.checkpoint.replace.confirm')}
        action={replaceCheckpoint}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default CheckpointSection;
