import Archive from 'lucide-react-native/icons/archive';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Handshake from 'lucide-react-native/icons/handshake';
import Lock from 'lucide-react-native/icons/lock';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Truck from 'lucide-react-native/icons/truck';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Waves from 'lucide-react-native/icons/waves';

export const STATUS_APPEARANCES = {
  // Records
  draft: { icon: Pencil, tone: 'neutral' },
  sealed: { icon: Lock, tone: 'success' },
  handed_over: { icon: Handshake, tone: 'neutral' },
  closed: { icon: Archive, tone: 'neutral' },
  growing: { icon: Waves, tone: 'info' },
  harvested: { icon: Shrimp, tone: 'success' },
  in_transit: { icon: Truck, tone: 'info' },
  received: { icon: CheckCheck, tone: 'info' },
  processed: { icon: CircleCheck, tone: 'neutral' },
  arrived: { icon: MapPinCheck, tone: 'info' },
  released: { icon: PackageCheck, tone: 'info' },
  archived: { icon: Archive, tone: 'neutral' },
  corrected: { icon: FilePenLine, tone: 'warning' },
  recalled: { icon: OctagonAlert, tone: 'error' },
  expired: { icon: CalendarX, tone: 'warning' },
  // Facilities
  pending: { icon: Clock, tone: 'warning' },
  approved: { icon: CircleCheck, tone: 'success' },
  suspended: { icon: Ban, tone: 'error' },
  // Handovers
  sent: { icon: Send, tone: 'info' },
  accepted: { icon: CheckCheck, tone: 'success' },
  rejected: { icon: CircleX, tone: 'error' },
  cancelled: { icon: Undo2, tone: 'neutral' },
  // Seed tests
  pass: { icon: Check, tone: 'success' },
  fail: { icon: CircleX, tone: 'error' },
  test_pending: { icon: Clock, tone: 'warning' },
  // Ledger verification
  verified: { icon: ShieldCheck, tone: 'success' },
  mismatch: { icon: ShieldX, tone: 'error' },
  // Pending operations
  waiting: { icon: Clock, tone: 'warning' },
  queued: { icon: Clock, tone: 'warning' },
  refused: { icon: CircleAlert, tone: 'error' },
};
