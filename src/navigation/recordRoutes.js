import RecordDetail from '../screens/records/recordDetail';

export default [{ name: 'RecordDetail', component: RecordDetail }];
