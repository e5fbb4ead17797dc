import { useTranslation } from '../../../translations';
import RecordLoader from '../../common/RecordLoader';
import CorrectionForm from './CorrectionForm';

const RecordCorrection = ({ route }) => {
  const { t } = useTranslation();
  // A newer version restarts the form, whose older values would otherwise revert that version.
  return (
    <RecordLoader recordId={route.params.recordId} title={t('forms.correction.title')}>
      {(record) => <CorrectionForm key={record.hash} record={record} />}
    </RecordLoader>
  );
};

export default RecordCorrection;
