import CertificateForm from '../screens/oversight/certificateForm';
import DispatchForm from '../screens/oversight/dispatchForm';
import FacilityReview from '../screens/oversight/facilityReview';
import FlagList from '../screens/oversight/flagList';
import ForwardTrace from '../screens/oversight/forwardTrace';
import InspectionNote from '../screens/oversight/inspectionNote';
import LedgerAudit from '../screens/oversight/ledgerAudit';
import LotSearch from '../screens/oversight/lotSearch';
import MassBalance from '../screens/oversight/massBalance';
import PendingFacilityList from '../screens/oversight/pendingFacilityList';
import RecallList from '../screens/oversight/recallList';
import RecordExport from '../screens/oversight/recordExport';

export default [
  { name: 'PendingFacilityList', component: PendingFacilityList },
  { name: 'FacilityReview', component: FacilityReview },
  { name: 'FacilityRecords', component: LotSearch },
  { name: 'InspectionNote', component: InspectionNote },
  { name: 'CertificateForm', component: CertificateForm },
  { name: 'FlagList', component: FlagList },
  { name: 'ForwardTrace', component: ForwardTrace },
  { name: 'RecallList', component: RecallList },
  { name: 'DispatchForm', component: DispatchForm },
  { name: 'RecordExport', component: RecordExport },
  { name: 'MassBalance', component: MassBalance },
  { name: 'LedgerAudit', component: LedgerAudit },
];
