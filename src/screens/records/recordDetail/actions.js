import Archive from 'lucide-react-native/icons/archive';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import FileDown from 'lucide-react-native/icons/file-down';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import GitFork from 'lucide-react-native/icons/git-fork';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Share2 from 'lucide-react-native/icons/share-2';

import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import { findBlockingCode, RECEIVER_ROLES } from '../../../domain/handovers';
import { getKindsForRole } from '../../../domain/recordKinds';
import { listSources } from '../../../domain/sources';

const createRecordRoute = (name) => (record) => [name, { recordId: record.id }];

const getHandoverRoute = ({ id, kind }) => [
  'HandoverForm',
  { subjectType: kind === 'seed_batch' ? 'seed' : 'lot', subjectId: id },
];

/** Defines the action that starts a record of `newKind` with the shown record as its source. */
const defineFormAction = (newKind, getInitialValues) => ({
  newKind,
  icon: TYPE_ICONS[newKind],
  isPrimary: true,
  getRoute: ({ id }) => ['RecordForm', { kind: newKind, initialValues: getInitialValues(id) }],
});

/** In order of prominence. The screen itself handles an action without `getRoute`. */
export const ACTIONS = {
  edit: {
    icon: Pencil,
    isPrimary: true,
    getRoute: ({ id, kind }) => ['RecordForm', { kind, recordId: id }],
  },
  archive: { icon: Archive },
  release: { icon: PackageCheck, isPrimary: true },
  print_labels: { icon: Printer, isPrimary: true, getRoute: createRecordRoute('ProductLabels') },
  add_note: { icon: ClipboardPen, isPrimary: true, getRoute: createRecordRoute('InspectionNote') },
  share: { icon: Share2 },
  hand_over: { icon: TYPE_ICONS.handover, isPrimary: true, getRoute: getHandoverRoute },
  stock: defineFormAction('farm_cycle', (seedBatchId) => ({ seedBatchId })),
  add_harvest: defineFormAction('harvest_lot', (cycleId) => ({ sourceCycleIds: [cycleId] })),
  add_pond_log: defineFormAction('pond_log', (cycleId) => ({ cycleId })),
  process: defineFormAction('product_lot', (lotId) => ({ lotId })),
  add_trip: defineFormAction('trip', (lotId) => ({ lotId })),
  merge: defineFormAction('buyer_lot', (lotId) => ({ lotId })),
  arrive: { icon: MapPinCheck, isPrimary: true, getRoute: createRecordRoute('TripArrival') },
  dispatch: { icon: TYPE_ICONS.trip, getRoute: createRecordRoute('DispatchForm') },
  view_trace: { icon: ScanLine, getRoute: ({ traceCode }) => ['TraceResult', { code: traceCode }] },
  correct: { icon: FilePenLine, getRoute: createRecordRoute('RecordCorrection') },
  trace_forward: { icon: GitFork, getRoute: createRecordRoute('ForwardTrace') },
  export: { icon: FileDown, getRoute: createRecordRoute('RecordExport') },
  close: { icon: Archive, isDestructive: true },
  recall: { icon: OctagonAlert, isDestructive: true, getRoute: createRecordRoute('ForwardTrace') },
};

/** Returns the actions that can be queued, judged by the balances on the phone. */
const listOfflineActions = (record, { role }, stock) => {
  const isThisRecord = ({ id }) => id === record.id;
  const newKinds = getKindsForRole(role).filter((kind) =>
    listSources(kind, stock).some(isThisRecord),
  );
  const heldItem = [...stock.seedBatches, ...stock.lots].find(isThisRecord);
  const isMovable = heldItem && heldItem.status !== 'in_transit' && !findBlockingCode(heldItem);
  return [
    ...Object.keys(ACTIONS).filter((name) => newKinds.includes(ACTIONS[name].newKind)),
    isMovable && RECEIVER_ROLES[role].length > 0 && 'hand_over',
    role === 'transport' && record.kind === 'trip' && !record.arriveAt && 'arrive',
  ];
};

const listOnlineActions = ({ actions, status, isRecalled }) => {
  const names = status === 'released' ? [...actions, 'share', 'view_trace'] : actions;
  return isRecalled ? names.filter((name) => !['print_labels', 'share'].includes(name)) : names;
};

const listAllowedActions = (record, facility, stock) => {
  if (record.actions) return listOnlineActions(record);
  if (record.status === 'draft' && record.localState !== 'waiting') {
    return facility.status === 'suspended' ? [] : ['edit', 'archive'];
  }
  return facility.status === 'approved' && stock ? listOfflineActions(record, facility, stock) : [];
};

/** Returns the keys of ACTIONS that apply. The server decides whenever its detail is loaded. */
export const listActionNames = (record, facility, stock) => {
  const allowedNames = listAllowedActions(record, facility, stock);
  return Object.keys(ACTIONS).filter((name) => allowedNames.includes(name));
};
