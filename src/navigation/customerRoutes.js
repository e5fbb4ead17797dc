import ProductLabels from '../screens/labels/productLabels';
import FacilityDetail from '../screens/search/facilityDetail';
import TraceResult from '../screens/trace/traceResult';
import TraceScanner from '../screens/trace/traceScanner';
import TraceStage from '../screens/trace/traceStage';

export default [
  { name: 'TraceScanner', component: TraceScanner },
  { name: 'TraceResult', component: TraceResult },
  { name: 'TraceStage', component: TraceStage },
  { name: 'FacilityDetail', component: FacilityDetail },
  { name: 'ProductLabels', component: ProductLabels },
];
