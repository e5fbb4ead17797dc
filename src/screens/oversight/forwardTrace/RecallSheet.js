import { usePreviewRecallQuery, useRecallRecordMutation } from '../../../api/recalls';
import Card from '../../../components/cards/card';
import Skeleton from '../../../components/states/skeleton';
import AppText from '../../../components/text/appText';
import { RECALL_FIELDS } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import FormSheet from '../FormSheet';
import RetryNotice from '../RetryNotice';
import TotalRows from './TotalRows';

const TOTAL_NAMES = [
  'productCount',
  'lotCount',
  'cycleCount',
  'facilityCount',
  'stockKg',
  'dispatchedKg',
];

const RecallSheet = ({ recordId, isVisible, onClose }) => {
  const { t } = useTranslation();
  const preview = usePreviewRecallQuery(recordId, { skip: !isVisible });
  const recallRecord = useSealingMutation(useRecallRecordMutation());

  return (
    <FormSheet
      isVisible={isVisible}
      title={t('reports.recall.title')}
      message={t('reports.recall.message')}
      confirmLabel={t('reports.recall.confirm')}
      doneMessage={t('reports.recall.done')}
      isConfirmDisabled={!preview.currentData}
      fields={RECALL_FIELDS}
      sendValues={({ reason }) => recallRecord({ recordId, reason })}
      onClose={onClose}
    >
      <RetryNotice query={preview} title={t('reports.recall.previewFailed')} />
      {preview.isLoading && <Skeleton rowCount={2} />}
      {preview.data && (
        <Card tone='error' role='group' aria-label={t('reports.recall.preview')}>
          <AppText variant='label' color='error'>
            {t('reports.recall.preview')}
          </AppText>
          <TotalRows totals={preview.data} names={TOTAL_NAMES} />
        </Card>
      )}
    </FormSheet>
  );
};

export default RecallSheet;
