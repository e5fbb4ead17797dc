import { useMemo, useState } from 'react';
import { View } from 'react-native';

import FloatingButton from '../../../components/buttons/floatingButton';
import LinkButton from '../../../components/buttons/linkButton';
import HeaderBand from '../../../components/headers/headerBand';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import Screen from '../../../components/layout/screen';
import PagedList from '../../../components/lists/pagedList';
import RecordRow from '../../../components/lists/recordRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import ActionMenuSheet from '../../../components/modals/actionMenuSheet';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import { getKindsForRole } from '../../../domain/recordKinds';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import useOpenRecord from '../../../hooks/useOpenRecord';
import useRecords from '../../../hooks/useRecords';
import useSession from '../../../hooks/useSession';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatRelativeDay } from '../../../utils/dates';
import FacilityNotices from '../../common/FacilityNotices';
import SyncIndicator from '../../common/syncIndicator';
import { sortByRecordDate } from '../recordOrder';
import { DEFAULT_FILTERS, hasActiveFilter } from './controller';
import { NoMatch, NoRecords } from './EmptyList';
import Filters from './Filters';
import { createStyles } from './styles';

/** `route.params` are filters that replace the current ones. */
const RecordList = ({ navigation, route }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const { facility } = useSession();
  const openRecord = useOpenRecord();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isKindSheetVisible, setIsKindSheetVisible] = useState(false);
  const [appliedParams, setAppliedParams] = useState();
  if (route.params && route.params !== appliedParams) {
    setAppliedParams(route.params);
    setFilters({ ...DEFAULT_FILTERS, ...route.params });
  }

  const q = useDebouncedValue(filters.q.trim());
  const query = useRecords({ ...filters, q });
  const records = useMemo(
    () => sortByRecordDate(query.data ?? [], filters.sort),
    [query.data, filters.sort],
  );

  const hasNoRecords = query.data?.length === 0 && !q && !hasActiveFilter(filters);
  const canCreate = facility.status !== 'suspended';
  // An empty list has its own button, which the floating one would cover.
  const hasFloatingButton = canCreate && query.data?.length !== 0;
  const kinds = getKindsForRole(facility.role);

  const updateFilters = (changes) => setFilters((current) => ({ ...current, ...changes }));
  const openForm = (kind) => navigation.navigate('RecordForm', { kind });
  const createRecord = () => (kinds.length > 1 ? setIsKindSheetVisible(true) : openForm(kinds[0]));

  const headerControls = (
    <>
      {facility.role === 'farm' && (
        <LinkButton
          icon={TYPE_ICONS.pond}
          label={t('records.list.ponds')}
          color='text'
          onPress={() => navigation.navigate('PondList')}
          style={styles.pondsLink}
        />
      )}
      <SyncIndicator />
    </>
  );

  const header = (
    <HeaderBand title={t('records.list.title')} right={headerControls} hasWave={hasNoRecords}>
      {!hasNoRecords && <Filters facility={facility} filters={filters} onChange={updateFilters} />}
    </HeaderBand>
  );

  const listHeader = (
    <>
      <LastUpdated query={query} />
      {facility.status !== 'approved' && (
        <View style={styles.notice}>
          <FacilityNotices facility={facility} />
        </View>
      )}
      {filters.kind && (
        <SectionHeader
          title={t(`records.list.kindFilters.${filters.kind}`)}
          actionLabel={t('common.actions.viewAll')}
          onAction={() => updateFilters({ kind: null })}
        />
      )}
    </>
  );

  const emptyState = hasNoRecords ? (
    <NoRecords facility={facility} onCreate={canCreate ? createRecord : undefined} />
  ) : (
    <NoMatch isStale={query.isStale} onClearFilters={() => setFilters(DEFAULT_FILTERS)} />
  );

  return (
    <Screen isScrollable={false} header={header}>
      <PagedList
        // Other filters give another list, which starts at the top.
        key={JSON.stringify({ ...filters, q })}
        items={records}
        renderItem={(record) => <RecordRow record={record} onPress={openRecord} />}
        getSectionTitle={({ recordDate }) => formatRelativeDay(recordDate, locale)}
        onEndReached={query.loadMore}
        isLoadingMore={query.isLoadingMore}
        onRefresh={query.refetch}
        header={listHeader}
        empty={<QueryState query={query} isEmpty empty={emptyState} />}
        hasFloatingButton={hasFloatingButton}
      />
      {hasFloatingButton && (
        <FloatingButton label={t('common.actions.new')} onPress={createRecord} />
      )}
      <ActionMenuSheet
        isVisible={isKindSheetVisible}
        onClose={() => setIsKindSheetVisible(false)}
        title={t('records.list.newRecord')}
        actions={kinds.map((kind) => ({
          type: kind,
          label: t(`common.kinds.${kind}`),
          description: t(`records.list.kindDescriptions.${kind}`),
          onPress: () => openForm(kind),
        }))}
      />
    </Screen>
  );
};

export default RecordList;
