import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useGetLatestAuditQuery } from '../../../api/audit';
import { STATUS_APPEARANCES } from '../../../components/badges/statusBadge/appearances';
import NoticeBanner from '../../../components/cards/noticeBanner';
import Screen from '../../../components/layout/screen';
import EventRow from '../../../components/lists/eventRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import useCheckpoint from '../../../hooks/useCheckpoint';
import useHome from '../../../hooks/useHome';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import HomeHeader from '../../common/homeHeader';
import HomeLinks from '../../common/homeLinks';
import { createStyles } from '../../common/homeStyles';
import { getSubjectRoute } from '../subjectRoute';
import PendingSection from './PendingSection';

const COUNT_NAMES = ['pendingFacilityCount', 'approvedFacilityCount', 'activeRecallCount'];

const ACTIONS = [
  { name: 'findLot', icon: Search, route: ['Records'] },
  { name: 'trace', icon: ScanLine, route: ['TraceScanner'] },
];

const SHORTCUTS = [
  { name: 'flags', icon: Flag, route: ['FlagList'] },
  { name: 'recalls', icon: OctagonAlert, route: ['RecallList'] },
  { name: 'audit', icon: ShieldCheck, route: ['LedgerAudit'] },
];

const InspectorHome = ({ agency }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const home = useHome();
  const audit = useGetLatestAuditQuery();
  const { hasConflict, refetch: compareCheckpoint } = useCheckpoint();
  const failureCount = audit.data?.run?.failureCount;

  const warnings = [
    hasConflict && t('reports.checkpoint.conflictTitle'),
    failureCount > 0 && t('reports.audit.homeWarning', { count: failureCount }),
  ].filter(Boolean);

  const renderEvent = (event) => {
    const isAboutAgency = event.subjectId === agency.id;
    const openSubject = () => navigation.navigate(...getSubjectRoute(event));
    return (
      <EventRow
        key={event.id}
        event={event}
        value={undefined}
        onPress={isAboutAgency ? undefined : openSubject}
      />
    );
  };

  return (
    <Screen
      header={
        <HomeHeader facility={agency} countNames={COUNT_NAMES} serverCounts={home.data?.counts} />
      }
      isHeaderScrollable
      isPadded={false}
      onRefresh={() => Promise.all([home.refetch(), audit.refetch(), compareCheckpoint()])}
    >
      <LastUpdated query={home} />
      <View style={styles.actions}>
        {warnings.length > 0 && (
          <NoticeBanner
            {...STATUS_APPEARANCES.mismatch}
            title={warnings.join(' ')}
            actionLabel={t('reports.audit.open')}
            onAction={() => navigation.navigate('LedgerAudit')}
          />
        )}
        <HomeLinks actions={ACTIONS} shortcuts={SHORTCUTS} />
      </View>
      <QueryState query={home}>
        {({ counts, pendingFacilities, events }) => (
          <>
            <PendingSection facilities={pendingFacilities} count={counts.pendingFacilityCount} />
            <SectionHeader title={t('home.latestEvents')} />
            {events.map(renderEvent)}
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default InspectorHome;
