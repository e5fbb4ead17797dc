import { useState } from 'react';
import { useGetTraceQuery } from '../../../api/trace';
import StatusBadge from '../../../components/badges/statusBadge';
import HeaderBand from '../../../components/headers/headerBand';
import FilterChips from '../../../components/inputs/filterChips';
import Screen from '../../../components/layout/screen';
import QueryState from '../../../components/states/queryState';
import AppText from '../../../components/text/appText';
import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import { getStagePeriod, getStageSummary, listStageFailures } from '../stages';
import { getInitialSection } from './controller';
import EventList from './EventList';
import SiteList from './SiteList';

const StageSummary = ({ stage, section, onSectionChange }) => {
  const { t, locale } = useTranslation();
  return (
    <>
      <StatusBadge status={stage.badge} />
      <AppText>
        {joinDetails(getStageSummary(stage, { t, locale }), getStagePeriod(stage, locale))}
      </AppText>
      <FilterChips
        label={t('trace.stage.sections')}
        value={section}
        onChange={onSectionChange}
        options={[
          { value: 'sites', label: t('map.facilityCount', { count: stage.facilityCount }) },
          { value: 'events', label: t('trace.stage.eventCount', { count: stage.eventCount }) },
        ]}
      />
    </>
  );
};

/** With the route parameter `facilityId`, shows only that facility's events. */
const TraceStage = ({ navigation, route }) => {
  const { code, stage: stageName, facilityId } = route.params;
  const { t } = useTranslation();
  // The result screen below this one holds the same trace.
  const query = useGetTraceQuery(code, { refetchOnMountOrArgChange: false });
  const [selectedSection, setSelectedSection] = useState(facilityId ? 'events' : null);
  const stage = query.data?.stages.find((candidate) => candidate.stage === stageName);
  const site = query.data?.sites.find(({ id }) => id === facilityId);
  const section = selectedSection ?? (stage && getInitialSection(stage));

  const header = (
    <HeaderBand
      title={site?.name ?? t(`trace.stages.${stageName}.name`)}
      hasWave={false}
      onBack={navigation.goBack}
    >
      {stage && !site && (
        <StageSummary stage={stage} section={section} onSectionChange={setSelectedSection} />
      )}
    </HeaderBand>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryState query={query}>
        {(trace) =>
          section === 'events' ? (
            <EventList
              filters={route.params}
              failures={listStageFailures(trace, stageName).filter(
                (failure) => !site || failure.facilityId === site.id,
              )}
            />
          ) : (
            <SiteList
              sites={trace.sites.filter(({ role }) => role === stageName)}
              onOpenSite={({ id }) => navigation.navigate('FacilityDetail', { facilityId: id })}
              onOpenEvents={({ id }) =>
                navigation.push(route.name, { ...route.params, facilityId: id })
              }
            />
          )
        }
      </QueryState>
    </Screen>
  );
};

export default TraceStage;
