import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import { View } from 'react-native';

import LinkButton from '../../../components/buttons/linkButton';
import Card from '../../../components/cards/card';
import NoticeBanner from '../../../components/cards/noticeBanner';
import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import LastUpdated from '../../../components/states/lastUpdated';
import AppText from '../../../components/text/appText';
import { getShortfall } from '../../../domain/handovers';
import { useTranslation } from '../../../translations';
import { formatDateTime } from '../../../utils/dates';
import SyncIndicator from '../../common/syncIndicator';
import CancelAction from './CancelAction';
import { formatShortfall } from './controller';
import HandoverSummary from './HandoverSummary';
import { ReceiverFooter, SenderFooter } from './NextSteps';
import RefusedOperationNotice from './RefusedOperationNotice';

const TONES = { sent: 'info', accepted: 'success', rejected: 'error', cancelled: 'info' };

const OutcomeNotice = ({ handover }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const { status, localState, decidedAt, subjectType } = handover;
  if (localState === 'waiting') {
    return <NoticeBanner tone='warning' icon={Clock} message={t(`handovers.queued.${status}`)} />;
  }
  const shortfall = getShortfall(handover.sentQty, handover.receivedQty);
  const title = t(`handovers.outcomes.${status}`, {
    name: handover.toFacility.name,
    time: decidedAt ? formatDateTime(decidedAt, locale) : '',
  });
  const isReturned = ['rejected', 'cancelled'].includes(status);
  const message = isReturned
    ? t('handovers.returned', { name: handover.fromFacility.name })
    : shortfall && formatShortfall(subjectType, shortfall, translation);
  return <NoticeBanner tone={TONES[status]} title={title} message={message} />;
};

/** A handover that the facility has sent, or one that has been decided. */
const HandoverReceipt = ({ query, facility }) => {
  const handover = query.data;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, refusal, reason, note, subjectId } = handover;
  const isSender = handover.fromFacilityId === facility.id;
  const wasNeverSent = refusal?.kind === 'send';
  const canCancel = status === 'sent' && !wasNeverSent && facility.status === 'approved';

  return (
    <Screen
      header={
        <PlainHeader
          title={t('common.kinds.handover')}
          onBack={navigation.goBack}
          right={<SyncIndicator />}
        />
      }
      footer={
        isSender ? <SenderFooter handover={handover} /> : <ReceiverFooter handover={handover} />
      }
      onRefresh={query.refetch}
    >
      {refusal && <RefusedOperationNotice refusal={refusal} />}
      {!wasNeverSent && <OutcomeNotice handover={handover} />}
      <HandoverSummary showsStatus handover={handover} facilityId={facility.id} />
      {Boolean(reason || note) && (
        <Card>
          <AppText variant='label'>
            {reason ? t('fields.labels.reason') : t('fields.labels.note')}
          </AppText>
          <AppText>{reason || note}</AppText>
        </Card>
      )}
      <View>
        {(isSender || status === 'accepted') && (
          <LinkButton
            icon={FileText}
            label={t(`handovers.viewSubject.${handover.subjectType}`)}
            onPress={() => navigation.navigate('RecordDetail', { recordId: subjectId })}
          />
        )}
        {canCancel && <CancelAction handover={handover} />}
      </View>
      <LastUpdated query={query} />
    </Screen>
  );
};

export default HandoverReceipt;
