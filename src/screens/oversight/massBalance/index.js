import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState } from 'react';

import { buildMassBalanceDownload, useGetMassBalanceQuery } from '../../../api/reports';
import SubmitButton from '../../../components/buttons/submitButton';
import NoticeBanner from '../../../components/cards/noticeBanner';
import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import RowContent from '../../../components/lists/rowContent';
import QueryState from '../../../components/states/queryState';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDownload from '../../../hooks/useDownload';
import { useTranslation } from '../../../translations';
import { formatDate, getToday } from '../../../utils/dates';
import RetryNotice from '../RetryNotice';
import { getPresetPeriod, PRESET_NAMES } from './controller';
import MaterialCard from './MaterialCard';
import PeriodForm from './PeriodForm';

const CUSTOM = 'custom';

const MassBalance = ({ navigation, route }) => {
  const { t, locale } = useTranslation();
  const shareDownload = useDownload();
  const scrollRef = useRef(null);
  const [presetName, setPresetName] = useState(PRESET_NAMES[0]);
  const [period, setPeriod] = useState(() => getPresetPeriod(presetName, getToday()));
  const query = useGetMassBalanceQuery({ facilityId: route.params.facilityId, ...period });
  const report = query.currentData;
  const sharing = useAsyncAction(() => shareDownload(buildMassBalanceDownload(report, locale)));

  const selectPreset = (name) => {
    setPresetName(name);
    if (name === CUSTOM) scrollRef.current.scrollTo({ y: 0 });
    else setPeriod(getPresetPeriod(name, getToday()));
  };

  const header = (
    <HeaderBand title={t('reports.balance.title')} onBack={navigation.goBack}>
      <FilterChips
        label={t('reports.balance.period')}
        options={[...PRESET_NAMES, CUSTOM].map((value) => ({
          value,
          label: t(`reports.balance.presets.${value}`),
        }))}
        value={presetName}
        onChange={selectPreset}
      />
    </HeaderBand>
  );

  const footer = report && (
    <SubmitButton
      icon={Share2}
      label={t('reports.balance.share')}
      isBusy={sharing.isBusy}
      error={sharing.errorText}
      onPress={sharing.runAction}
    />
  );

  return (
    <Screen
      header={header}
      footer={footer}
      isPadded={Boolean(report) || presetName === CUSTOM}
      onRefresh={query.refetch}
      scrollRef={scrollRef}
    >
      {presetName === CUSTOM && <PeriodForm period={period} onApply={setPeriod} />}
      <QueryState query={{ ...query, data: report }} skeleton='detail'>
        {({ facility, startDate, endDate, materials }) => (
          <>
            <RetryNotice query={query} />
            <RowContent
              title={facility.name}
              subtitle={`${formatDate(startDate, locale)} – ${formatDate(endDate, locale)}`}
            />
            {materials.map((balance) => (
              <MaterialCard key={balance.material} balance={balance} />
            ))}
            <NoticeBanner
              title={t('reports.balance.equation')}
              message={t('reports.balance.explanation')}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default MassBalance;
