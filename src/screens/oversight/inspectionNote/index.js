import { useCreateInspectionMutation } from '../../../api/inspections';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { getLedgerSubjectType, NOTE_FIELDS } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import RecordLoader from '../../common/RecordLoader';
import RecordCard from '../RecordCard';
import SealForm from '../SealForm';

const InspectionNote = ({ route }) => {
  const { recordId } = route.params;
  const { t } = useTranslation();
  const createInspection = useSealingMutation(useCreateInspectionMutation());
  return (
    <RecordLoader recordId={recordId} title={t('inspection.note.title')}>
      {(record) => (
        <SealForm
          textScope='inspection.note'
          subjectId={recordId}
          fields={NOTE_FIELDS}
          sendValues={({ note }) =>
            createInspection({
              action: 'note',
              subjectType: getLedgerSubjectType(record.kind),
              subjectId: recordId,
              note,
            })
          }
        >
          <RecordCard record={record}>
            <KeyValueRow label={t('records.detail.author')} value={record.facility.name} />
          </RecordCard>
        </SealForm>
      )}
    </RecordLoader>
  );
};

export default InspectionNote;
