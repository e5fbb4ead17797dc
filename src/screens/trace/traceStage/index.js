import { useState } from 'react';
import { useGetTraceQuery } from '../../../api/trace';
import StatusBadge from '../../../components/badges/statusBadge';
import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import FacilityRow from '../../../components/lists/facilityRow';
import PagedList from '../../../components/lists/pagedList';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import AppText from '../../../components/text/appText';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { getStagePeriod, getStageSummary, listStageFailures } from '../stages';
import EventList from './EventList';

const TraceStage = ({ navigation, route }) => {
  const { code, stage: stageName } = route.params;
  const { t, locale } = useTranslation();
  // The result screen below this one holds the same trace.
  const query = useGetTraceQuery(code, { refetchOnMountOrArgChange: false });
  const [section, setSection] = useState('events');
  const stage = query.data?.stages.find((candidate) => candidate.stage === stageName);

  const header = (
    <HeaderBand
      title={t(`trace.stages.${stageName}.name`)}
      hasWave={false}
      onBack={navigation.goBack}
    >
      {stage && (
        <>
          <StatusBadge status={stage.badge} />
          <AppText>
            {joinDetails(getStageSummary(stage, { t, locale }), getStagePeriod(stage, locale))}
          </AppText>
          <FilterChips
            label={t('trace.stage.sections')}
            value={section}
            onChange={setSection}
            options={[
              { value: 'events', label: t('trace.stage.eventCount', { count: stage.eventCount }) },
              { value: 'sites', label: t('map.facilityCount', { count: stage.facilityCount }) },
            ]}
          />
        </>
      )}
    </HeaderBand>
  );

  const renderSite = (site) => (
    <FacilityRow
      facility={site}
      status={site.badge === 'mismatch' ? site.badge : undefined}
      onPress={() => navigation.navigate('FacilityDetail', { facilityId: site.id })}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryState query={query}>
        {(trace) =>
          section === 'events' ? (
            <EventList
              code={code}
              stage={stageName}
              failures={listStageFailures(trace, stageName)}
            />
          ) : (
            <PagedList
              items={trace.sites.filter(({ role }) => role === stageName)}
              renderItem={renderSite}
              empty={<EmptyState title={t('trace.stage.noFacilities')} />}
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default TraceStage;
