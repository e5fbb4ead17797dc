import { View } from 'react-native';

import HashCard from '../../../components/cards/hashCard';
import { LOT_KINDS } from '../../../domain/recordKinds';
import useSession from '../../../hooks/useSession';
import useSharing from '../../../hooks/useSharing';
import { useTranslation } from '../../../translations';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import RecordNotices from '../../common/RecordNotices';
import {
  getHeading,
  getSeedBalance,
  isCommitted,
  listDerivedRows,
  listFieldRows,
} from './controller';
import CycleSections from './cycle/CycleSections';
import FieldRow from './FieldRow';
import History from './history/History';
import { Dispatches, Handovers, Sources, Trips } from './LinkedSections';
import Photos from './Photos';
import SeedBalance from './SeedBalance';
import TraceCodeCard from './TraceCodeCard';

const Content = ({ record }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const { facility } = useSession();
  const { shareText } = useSharing();

  const { id, kind, hash, sealedAt, traceCode, traceUrl } = record;
  const seedBalance = getSeedBalance(record, facility);
  const rows = [
    ...listFieldRows(record, translation),
    ...listDerivedRows(record, facility.id, translation),
  ];

  const shareHash = () => {
    const title = joinDetails(t(`common.kinds.${kind}`), getHeading(record));
    const sealText = t('common.sealedAt', { time: formatDateTime(sealedAt, locale) });
    shareText({ title, message: `${title}\n${sealText}\nSHA-256: ${hash}` });
  };

  return (
    <>
      <RecordNotices record={record} />
      {traceUrl && <TraceCodeCard traceCode={traceCode} traceUrl={traceUrl} />}
      {seedBalance && <SeedBalance {...seedBalance} />}
      <View>
        {rows.map((row) => (
          <FieldRow key={row.label} {...row} />
        ))}
      </View>
      {record.photos.length > 0 && <Photos photos={record.photos} />}
      {isCommitted(record) && kind === 'farm_cycle' && <CycleSections cycleId={id} />}
      {hash && <HashCard hash={hash} sealedAt={sealedAt} onShare={shareHash} />}
      <Sources sources={record.sources} />
      {isCommitted(record) && LOT_KINDS.includes(kind) && <Trips lotId={id} />}
      <Handovers handovers={record.handovers} facilityId={facility.id} />
      <Dispatches dispatches={record.dispatches} />
      <History record={record} />
    </>
  );
};

export default Content;
