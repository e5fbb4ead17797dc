import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';

import Button from '../../../components/buttons/button';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import { parseTraceCode } from '../../../domain/traceCode';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { buildSearchParams, NO_FILTERS } from './controller';
import FacilityList from './FacilityList';
import FacilityMap from './FacilityMap';
import SearchHeader from './SearchHeader';

const FacilitySearch = ({ navigation }) => {
  const { t } = useTranslation();
  const { isInspector } = useSession();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [view, setView] = useState('list');
  const params = buildSearchParams({ ...filters, q: useDebouncedValue(text) });
  const Results = view === 'list' ? FacilityList : FacilityMap;

  // Without a digit, any name of ten letters would count as a trace code.
  const traceCode = /\d/.test(text) && parseTraceCode(text);

  const clearSearch = () => {
    setText('');
    setFilters(NO_FILTERS);
  };

  const empty =
    Object.keys(params).length > 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('search.noMatchTitle')}
        message={t('search.noMatchMessage')}
        actionLabel={t('search.showAll')}
        onAction={clearSearch}
      >
        {traceCode && (
          <Button
            variant='secondary'
            label={t('trace.scanner.submit')}
            onPress={() => navigation.navigate('TraceResult', { code: traceCode })}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
    );

  const header = (
    <SearchHeader
      text={text}
      filters={filters}
      view={view}
      showsStatus={isInspector}
      onTextChange={setText}
      onFiltersChange={setFilters}
      onViewChange={setView}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <Results
        params={params}
        showsStatus={isInspector}
        empty={empty}
        onOpen={({ id }) => navigation.navigate('FacilityDetail', { facilityId: id })}
      />
    </Screen>
  );
};

export default FacilitySearch;
