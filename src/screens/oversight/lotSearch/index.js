import { useState } from 'react';

import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import SearchField from '../../../components/inputs/searchField';
import Screen from '../../../components/layout/screen';
import useDebouncedValue from '../../../hooks/useDebouncedValue';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import AgencyStatus from '../AgencyStatus';
import RecordResults from './RecordResults';

const KINDS = [
  'product_lot',
  'buyer_lot',
  'harvest_lot',
  'seed_batch',
  'farm_cycle',
  'pond_log',
  'trip',
];

/** The agency's Records tab. With the parameters `facilityId` and `title`, one facility's records. */
const LotSearch = ({ navigation, route }) => {
  const { facilityId, title } = route.params ?? {};
  const { t } = useTranslation();
  const { facility, isInspector } = useSession();
  const [text, setText] = useState('');
  const [kind, setKind] = useState();
  const q = useDebouncedValue(text.trim()) || undefined;

  if (!isInspector) {
    return (
      <Screen header={<HeaderBand title={t('records.list.title')} />} isPadded={false}>
        <AgencyStatus agency={facility} />
      </Screen>
    );
  }

  const clearFilters = () => {
    setText('');
    setKind(undefined);
  };

  const header = (
    <HeaderBand
      title={title ?? t('records.list.title')}
      hasWave={false}
      onBack={facilityId && navigation.goBack}
    >
      <SearchField value={text} onChangeText={setText} placeholder={t('inspection.lots.search')} />
      <FilterChips
        label={t('inspection.lots.kind')}
        options={[
          { label: t('common.all') },
          ...KINDS.map((value) => ({ value, label: t(`common.kinds.${value}`) })),
        ]}
        value={kind}
        onChange={setKind}
      />
    </HeaderBand>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <RecordResults
        key={`${kind}:${q}`}
        filters={{ q, kind, facilityId }}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
};

export default LotSearch;
