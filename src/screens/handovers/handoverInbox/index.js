import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import { listDirections } from '../../../domain/handovers';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import SyncIndicator from '../../common/syncIndicator';
import HandoverList from './HandoverList';

const LIST_NAMES = { incoming: ['openHandovers', 'decidedHandovers'], sent: ['sentHandovers'] };

const HandoverInbox = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { facility } = useSession();
  const directions = listDirections(facility.role);
  const listNames = directions.flatMap((name) => LIST_NAMES[name]);
  const { direction = directions[0], listName = LIST_NAMES[direction][0] } = route.params ?? {};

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
          onChange={(name) => navigation.setParams({ listName: name })}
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
