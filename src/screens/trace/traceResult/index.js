import PackageSearch from 'lucide-react-native/icons/package-search';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';
import IconButton from '../../../components/buttons/iconButton';
import HeaderBand from '../../../components/headers/headerBand';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import { parseTraceCode } from '../../../domain/traceCode';
import useSharing from '../../../hooks/useSharing';
import { useTranslation } from '../../../translations';
import { formatTraceCode } from '../../../utils/text';
import TraceContent from './TraceContent';
import useTrace from './useTrace';

const TraceResult = ({ navigation, route }) => {
  const { t } = useTranslation();
  const sharing = useSharing();
  const code = parseTraceCode(route.params.code);
  const query = useTrace(code);
  const trace = query.data;
  const isMismatch = trace?.badge === 'mismatch';

  const shareTrace = () => {
    const title = trace.product.productType ?? formatTraceCode(code);
    sharing.shareText({
      title,
      message: t('trace.result.shareMessage', { title, url: trace.shareUrl }),
    });
  };

  const header = (
    <HeaderBand
      title={code ? formatTraceCode(code) : t('trace.scanner.title')}
      tone={isMismatch ? 'error' : 'default'}
      hasWave={!trace}
      onBack={navigation.goBack}
      right={
        trace && (
          <IconButton
            icon={Share2}
            label={t('common.actions.share')}
            color={isMismatch ? 'white' : 'text'}
            onPress={shareTrace}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} isPadded={false} onRefresh={trace && query.refetch}>
      {query.isNotFound ? (
        <EmptyState
          icon={PackageSearch}
          title={t('errors.product_not_found')}
          message={t('trace.result.notFoundMessage')}
          actionLabel={t('trace.result.tryAnother')}
          actionIcon={ScanLine}
          onAction={() => navigation.popTo('TraceScanner')}
        />
      ) : (
        <QueryState query={query} skeleton='detail'>
          {() => (
            <TraceContent
              trace={trace}
              onOpenStage={(stage) => navigation.navigate('TraceStage', { code, stage })}
              onOpenSite={({ id }) => navigation.navigate('FacilityDetail', { facilityId: id })}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
};

export default TraceResult;
