import { useState } from 'react';

import { useListFlagsInfiniteQuery } from '../../../api/reports';
import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import AppText from '../../../components/text/appText';
import apiContract from '../../../domain/apiContract.json';
import { useTranslation } from '../../../translations';
import FlagRow from '../FlagRow';
import QueryList from '../QueryList';

/** Lists every flag, or those of the facility in the parameter `facilityId`. */
const FlagList = ({ navigation, route }) => {
  const { t } = useTranslation();
  const [kind, setKind] = useState();
  const query = useListFlagsInfiniteQuery({ facilityId: route.params?.facilityId, kind });
  const kindOptions = apiContract.enums.FlagKind.map((value) => ({
    value,
    label: t(`reports.flags.kinds.${value}.name`),
  }));

  const header = (
    <HeaderBand title={t('reports.flags.title')} hasWave={false} onBack={navigation.goBack}>
      <AppText>{t('reports.flags.explanation')}</AppText>
      <FilterChips
        label={t('reports.flags.kind')}
        options={[{ label: t('common.all') }, ...kindOptions]}
        value={kind}
        onChange={setKind}
      />
    </HeaderBand>
  );

  return (
    <Screen isScrollable={false} header={header}>
      <QueryList
        key={kind}
        query={query}
        getKey={({ subjectId }) => subjectId}
        renderItem={(flag) => <FlagRow flag={flag} />}
        empty={
          <EmptyState
            title={kind ? t('reports.flags.noMatchTitle') : t('reports.flags.emptyTitle')}
            message={t('reports.flags.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default FlagList;
