import Plus from 'lucide-react-native/icons/plus';

import FloatingButton from '../../../components/buttons/floatingButton';
import StatsCard from '../../../components/cards/statsCard';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import { formatHectares } from '../../../domain/ponds';
import usePonds from '../../../hooks/usePonds';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { formatPercent } from '../../../utils/numbers';
import SyncIndicator from '../../common/syncIndicator';

const PondList = ({ navigation }) => {
  const { t, locale } = useTranslation();
  const { facility } = useSession();
  const pondsQuery = usePonds();
  const ponds = pondsQuery.data ?? [];
  const canEdit = facility?.status !== 'suspended';
  const totalAreaM2 = ponds.reduce((total, { areaM2 }) => total + areaM2, 0);
  const openForm = (pondId) => navigation.navigate('PondForm', { pondId });

  const renderPond = ({ id, name, areaM2, mangroveCoverPct }) => (
    <ListRow
      type='pond'
      tone='farm'
      title={name}
      subtitle={
        typeof mangroveCoverPct === 'number' &&
        t('forms.ponds.mangroveCover', { percent: formatPercent(mangroveCoverPct, locale) })
      }
      value={formatHectares(areaM2, locale)}
      hasChevron={canEdit}
      onPress={canEdit ? () => openForm(id) : undefined}
    />
  );

  const header = (
    <HeaderBand title={t('forms.ponds.title')} right={<SyncIndicator />} onBack={navigation.goBack}>
      {ponds.length > 0 && (
        <StatsCard
          items={[
            { label: t('forms.ponds.count', { count: ponds.length }), value: String(ponds.length) },
            { label: t('forms.ponds.totalArea'), value: formatHectares(totalAreaM2, locale) },
          ]}
        />
      )}
    </HeaderBand>
  );

  const emptyState = (
    <EmptyState
      title={t('forms.ponds.emptyTitle')}
      message={t('forms.missing.ponds.message')}
      actionLabel={canEdit && t('forms.ponds.add')}
      actionIcon={Plus}
      onAction={openForm}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryState query={pondsQuery}>
        {() => (
          <PagedList
            hasFloatingButton
            items={ponds}
            renderItem={renderPond}
            header={<LastUpdated query={pondsQuery} />}
            empty={emptyState}
            onRefresh={pondsQuery.refetch}
          />
        )}
      </QueryState>
      {canEdit && ponds.length > 0 && (
        <FloatingButton label={t('forms.ponds.add')} onPress={() => openForm()} />
      )}
    </Screen>
  );
};

export default PondList;
