import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useState } from 'react';
import { View } from 'react-native';

import { combineQueries } from '../../../api/combineQueries';
import { useListDescendantsInfiniteQuery } from '../../../api/recalls';
import { useGetRecordQuery } from '../../../api/records';
import Button from '../../../components/buttons/button';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import RecordNotices from '../../common/RecordNotices';
import QueryList from '../QueryList';
import DescendantRow from './DescendantRow';
import DispatchList from './DispatchList';
import RecallSheet from './RecallSheet';
import SourceCard from './SourceCard';
import { createStyles } from './styles';

const ForwardTrace = ({ navigation, route }) => {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const descendantsQuery = useListDescendantsInfiniteQuery(recordId);
  const query = combineQueries({
    record: useGetRecordQuery(recordId),
    descendants: descendantsQuery,
  });

  const footer = query.data?.record.actions.includes('recall') && (
    <Button
      variant='danger'
      icon={OctagonAlert}
      label={t('records.actions.recall')}
      onPress={() => setIsSheetVisible(true)}
    />
  );

  const renderContent = ({ record, descendants }) => {
    const [{ items, totals }] = descendants.pages;
    const isProduct = record.kind === 'product_lot';
    const emptyState =
      record.dispatches.length > 0 ? (
        <DispatchList dispatches={record.dispatches} />
      ) : (
        <EmptyState
          title={isProduct ? t('reports.forward.noDispatches') : t('reports.forward.emptyTitle')}
          message={!isProduct && t('reports.forward.emptyMessage')}
        />
      );
    return (
      <QueryList
        query={descendantsQuery}
        onRefresh={query.refetch}
        header={
          <View style={styles.summary}>
            <RecordNotices record={record} />
            <SourceCard record={record} totals={items.length > 0 ? totals : undefined} />
          </View>
        }
        getSectionTitle={({ kind }) => t(`reports.forward.sections.${kind}`)}
        renderItem={(descendant) => <DescendantRow descendant={descendant} />}
        empty={emptyState}
      />
    );
  };

  return (
    <Screen
      isScrollable={false}
      header={<HeaderBand title={t('records.actions.trace_forward')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <QueryState query={query} skeleton='detail'>
        {renderContent}
      </QueryState>
      <RecallSheet
        recordId={recordId}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
};

export default ForwardTrace;
