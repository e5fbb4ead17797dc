import PhotoViewer from '../screens/forms/photoViewer';
import PondForm from '../screens/forms/pondForm';
import PondList from '../screens/forms/pondList';
import RecordCorrection from '../screens/forms/recordCorrection';
import RecordForm from '../screens/forms/recordForm';
import RecordReceipt from '../screens/forms/recordReceipt';
import TripArrival from '../screens/forms/tripArrival';

export default [
  { name: 'RecordForm', component: RecordForm },
  { name: 'RecordReceipt', component: RecordReceipt },
  { name: 'RecordCorrection', component: RecordCorrection },
  { name: 'TripArrival', component: TripArrival },
  { name: 'PondList', component: PondList },
  { name: 'PondForm', component: PondForm },
  { name: 'PhotoViewer', component: PhotoViewer, options: { gestureEnabled: false } },
];
