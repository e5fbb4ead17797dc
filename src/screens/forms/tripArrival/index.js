import { useTranslation } from '../../../translations';
import RecordLoader from '../../common/RecordLoader';
import ArrivalForm from './ArrivalForm';

const TripArrival = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordLoader recordId={route.params.recordId} title={t('forms.arrival.title')}>
      {(trip) => <ArrivalForm trip={trip} />}
    </RecordLoader>
  );
};

export default TripArrival;
