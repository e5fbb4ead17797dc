import { useState } from 'react';

import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import { listDirections } from '../../../domain/handovers';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import SyncIndicator from '../../sync/SyncIndicator';
import HandoverList from './HandoverList';

const LIST_NAMES = { incoming: ['openHandovers', 'decidedHandovers'], sent: ['sentHandovers'] };

const HandoverInbox = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { facility } = useSession();
  const directions = listDirections(facility.role);
  const listNames = directions.flatMap((direction) => LIST_NAMES[direction]);
  const [listName, setListName] = useState(LIST_NAMES[route.params?.direction ?? directions[0]][0]);

  const header = (
    <HeaderBand
      title={t('handovers.title')}
      onBack={navigation.goBack}
      right={<SyncIndicator />}
      hasWave={false}
    >
      {listNames.length > 1 && (
        <FilterChips
          label={t('handovers.title')}
          options={listNames.map((value) => ({ value, label: t(`handovers.${value}.label`) }))}
          value={listName}
          onChange={setListName}
        />
      )}
    </HeaderBand>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <HandoverList key={listName} listName={listName} facility={facility} />
    </Screen>
  );
};

export default HandoverInbox;
