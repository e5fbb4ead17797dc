import HandoverDetail from '../screens/handovers/handoverDetail';
import HandoverForm from '../screens/handovers/handoverForm';
import HandoverInbox from '../screens/handovers/handoverInbox';

export default [
  { name: 'HandoverInbox', component: HandoverInbox },
  { name: 'HandoverForm', component: HandoverForm },
  { name: 'HandoverDetail', component: HandoverDetail },
];
