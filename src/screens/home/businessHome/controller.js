import Inbox from 'lucide-react-native/icons/inbox';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Scale from 'lucide-react-native/icons/scale';
import Send from 'lucide-react-native/icons/send';

import { TYPE_ICONS } from '../../../components/icons/typeIcons';

const createRecordLink = (kind) => ({
  name: kind,
  icon: TYPE_ICONS[kind],
  route: ['RecordForm', { kind }],
  isWriteAction: true,
});

const createHandoverLink = (subjectType) => ({
  name: 'handOver',
  icon: TYPE_ICONS.handover,
  route: ['HandoverForm', { subjectType }],
  isWriteAction: true,
});

const PONDS = { name: 'ponds', icon: TYPE_ICONS.pond, route: ['PondList'] };
const INBOX = { name: 'inbox', icon: Inbox, route: ['HandoverInbox'] };
const SENT = { name: 'sent', icon: Send, route: ['HandoverInbox', { direction: 'sent' }] };
const RECALLS = { name: 'recalls', icon: OctagonAlert, route: ['RecallList'] };

const LAYOUTS = {
  hatchery: {
    countNames: ['openBatchCount', 'seedAvailableQty', 'sentHandoverCount'],
    actions: [createRecordLink('seed_batch'), createHandoverLink('seed')],
    shortcuts: [SENT, RECALLS],
  },
  farm: {
    countNames: ['growingCycleCount', 'openLotCount', 'seedAvailableQty'],
    actions: [createRecordLink('harvest_lot'), createRecordLink('pond_log')],
    shortcuts: [createHandoverLink('lot'), createRecordLink('farm_cycle'), PONDS],
  },
  transport: {
    countNames: ['openLotCount', 'stockKg', 'openTripCount'],
    actions: [createRecordLink('buyer_lot'), createRecordLink('trip')],
    shortcuts: [createHandoverLink('lot'), SENT, RECALLS],
  },
  plant: {
    countNames: ['openLotCount', 'stockKg', 'unreleasedProductCount'],
    actions: [createRecordLink('product_lot')],
    shortcuts: [INBOX, RECALLS],
  },
};

/** Returns the counts and links of a facility's Home. A suspended facility only reads. */
export const getLayout = ({ id, role, status }) => {
  const { countNames, actions, shortcuts } = LAYOUTS[role];
  const massBalance = {
    name: 'massBalance',
    icon: Scale,
    route: ['MassBalance', { facilityId: id }],
  };
  const isAllowed = (link) => status !== 'suspended' || !link.isWriteAction;
  return {
    countNames,
    actions: actions.filter(isAllowed),
    shortcuts: [...shortcuts, massBalance].filter(isAllowed),
  };
};
