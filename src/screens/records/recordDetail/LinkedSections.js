import { useNavigation } from '@react-navigation/native';

import ExpandableList from '../../../components/lists/expandableList';
import HandoverRow from '../../../components/lists/handoverRow';
import ListRow from '../../../components/lists/listRow';
import useOpenRecord from '../../../hooks/useOpenRecord';
import useRecords from '../../../hooks/useRecords';
import { useTranslation } from '../../../translations';
import { formatDate, formatRelativeDay } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import RecordSection from './RecordSection';

export const Sources = ({ sources }) => {
  const { t, locale } = useTranslation();
  const openRecord = useOpenRecord();

  const renderSource = (source) => {
    const isCycle = source.kind === 'farm_cycle';
    return (
      <ListRow
        variant='flush'
        type={source.kind}
        title={isCycle ? t('common.kinds.farm_cycle') : source.code}
        subtitle={
          isCycle
            ? joinDetails(source.pondName, formatDate(source.recordDate, locale))
            : source.facilityName
        }
        value={source.weightKg && formatKg(source.weightKg, locale)}
        hasChevron
        onPress={() => openRecord(source)}
      />
    );
  };

  return (
    <ExpandableList title={t('records.detail.sources')} items={sources} renderItem={renderSource} />
  );
};

export const Trips = ({ lotId }) => {
  const { t } = useTranslation();
  const query = useRecords({ lotId });
  return <RecordSection title={t('records.detail.trips')} query={query} />;
};

export const Handovers = ({ handovers, facilityId }) => {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();

  const renderHandover = (handover) => (
    <HandoverRow
      variant='flush'
      handover={handover}
      facilityId={facilityId}
      subtitle={formatRelativeDay(handover.sentAt, locale)}
      onPress={() => navigation.navigate('HandoverDetail', { handoverId: handover.id })}
    />
  );

  return (
    <ExpandableList
      title={t('records.detail.handovers')}
      items={handovers}
      renderItem={renderHandover}
    />
  );
};

export const Dispatches = ({ dispatches }) => {
  const { t, locale } = useTranslation();

  const renderDispatch = ({ buyerName, dispatchedOn, documentNumber, weightKg }) => (
    <ListRow
      variant='flush'
      type='trip'
      title={buyerName}
      subtitle={joinDetails(formatRelativeDay(dispatchedOn, locale), documentNumber)}
      value={formatKg(weightKg, locale)}
    />
  );

  return (
    <ExpandableList
      title={t('records.detail.dispatches')}
      items={dispatches}
      renderItem={renderDispatch}
    />
  );
};
