import { useState } from 'react';
import { View } from 'react-native';

import { useLiftRecallMutation, useListRecallsInfiniteQuery } from '../../../api/recalls';
import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import apiContract from '../../../domain/apiContract.json';
import { LIFT_FIELDS } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import useSession from '../../../hooks/useSession';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import FormSheet from '../FormSheet';
import QueryList from '../QueryList';
import RecallCard from './RecallCard';
import { createStyles } from './styles';

const RecallList = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isInspector } = useSession();
  const [status, setStatus] = useState('active');
  const [recallId, setRecallId] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const query = useListRecallsInfiniteQuery(status);
  const liftRecall = useSealingMutation(useLiftRecallMutation());
  const canLift = isInspector && status === 'active';

  const openSheet = ({ id }) => {
    setRecallId(id);
    setIsSheetVisible(true);
  };

  const header = (
    <HeaderBand title={t('reports.recalls.title')} hasWave={false} onBack={navigation.goBack}>
      <FilterChips
        label={t('records.list.status')}
        options={apiContract.enums.RecallStatus.map((value) => ({
          value,
          label: t(`reports.recalls.${value}.name`),
        }))}
        value={status}
        onChange={setStatus}
      />
    </HeaderBand>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <QueryList
        key={status}
        query={query}
        renderItem={(recall) => (
          <RecallCard recall={recall} onLift={canLift ? () => openSheet(recall) : undefined} />
        )}
        footer={<View style={styles.listEnd} />}
        empty={
          <EmptyState
            title={t(`reports.recalls.${status}.emptyTitle`)}
            message={
              isInspector ? t('reports.recalls.inspectorHint') : t('reports.recalls.memberHint')
            }
          />
        }
      />
      <FormSheet
        key={recallId}
        isVisible={isSheetVisible}
        title={t('reports.lift.title')}
        message={t('reports.lift.message')}
        confirmLabel={t('reports.lift.confirm')}
        doneMessage={t('reports.lift.done')}
        fields={LIFT_FIELDS}
        sendValues={({ reason }) => liftRecall({ recallId, reason })}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default RecallList;
