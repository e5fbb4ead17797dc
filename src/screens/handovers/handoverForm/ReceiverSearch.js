import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';

import { useSearchFacilitiesInfiniteQuery } from '../../../api/facilities';
import { getPageItems, getPagingControls } from '../../../api/paging';
import SearchField from '../../../components/inputs/searchField';
import FacilityRow from '../../../components/lists/facilityRow';
import PagedList from '../../../components/lists/pagedList';
import BottomSheet from '../../../components/modals/bottomSheet';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { filterFacilities, listReceivers } from './controller';
import { createStyles } from './styles';

const ReceiverResults = ({ partners, roles, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [searchText, setSearchText] = useState('');
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useSearchFacilitiesInfiniteQuery({ q, role: roles });
  const { loadMore, isLoadingMore } = getPagingControls(query);
  // Until the reply arrives, the previous results that still match stay in the list.
  const results = query.currentData
    ? getPageItems(query.currentData)
    : filterFacilities(getPageItems(query.data), searchText);
  const receivers = listReceivers(partners, results, searchText);

  // The partners are on the phone, so the state of the search goes below them.
  const searchState = (
    <QueryState
      query={{ ...query, data: query.currentData }}
      isEmpty={receivers.length === 0}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('handovers.form.noMatchTitle')}
          message={t('handovers.form.noMatchMessage')}
        />
      }
    >
      {() => null}
    </QueryState>
  );

  return (
    <View style={styles.results}>
      <SearchField
        isOutlined
        value={searchText}
        onChangeText={setSearchText}

        placeholder={t('search.placeholder')}
        style={styles.searchField}
      />
      <PagedList
        items={receivers}
        renderItem={(facility) => (
          <FacilityRow facility={facility} onPress={() => onSelect(facility)} />
        )}
        getSectionTitle={(facility) =>
          partners.includes(facility)
            ? t('handovers.form.recentPartners')
            : t('handovers.form.approvedFacilities')
        }
        onEndReached={loadMore}
        isLoadingMore={isLoadingMore}
        footer={searchState}
      />
    </View>
  );
};

const ReceiverSearch = ({ isVisible, onClose, ...resultProps }) => {
  const { t } = useTranslation();
  return (
    <BottomSheet
      title={t('handovers.form.findReceiver')}
      isVisible={isVisible}
      onClose={onClose}
      isScrollable={false}
      isPadded={false}
    >
      <ReceiverResults {...resultProps} />
    </BottomSheet>
  );
};

export default ReceiverSearch;
