import { useSelector } from 'react-redux';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import HashCard from '../../../components/cards/hashCard';
import NoticeBanner from '../../../components/cards/noticeBanner';
import RecordSummary from '../../../components/cards/recordSummary';
import { TYPE_ICONS } from '../../../components/icons/typeIcons';
import Screen from '../../../components/layout/screen';
import KeyValueRow from '../../../components/lists/keyValueRow';
import QueryState from '../../../components/states/queryState';
import useRecord from '../../../hooks/useRecord';
import useStock from '../../../hooks/useStock';
import { selectLocalRecords } from '../../../sync/projections/selectors';
import { useTranslation } from '../../../translations';
import FormPlaceholder from '../../common/FormPlaceholder';
import RefusalNotice from '../RefusalNotice';
import { findNextStep, getSealState, summarizeGroup } from './controller';
import ReceiptHeader from './ReceiptHeader';

const RecordReceipt = ({ navigation, route }) => {
  const { recordId, otherRecordIds = [] } = route.params;
  const { t } = useTranslation();
  const { data: stock } = useStock();
  const recordIds = [recordId, ...otherRecordIds];
  const { shownId, sealedCount } = summarizeGroup(recordIds, useSelector(selectLocalRecords));
  const recordQuery = useRecord(shownId);
  const { data: record } = recordQuery;

  if (!record) {
    return (
      <FormPlaceholder>
        <QueryState query={recordQuery} skeleton='detail' />
      </FormPlaceholder>
    );
  }

  const state = getSealState(record);
  const nextStep = findNextStep(record, stock, recordIds.length);
  const hasLotCodeRow = ['harvest_lot', 'trip'].includes(record.kind) && Boolean(record.code);

  const footer = (
    <>
      {nextStep && (
        <Button
          icon={TYPE_ICONS[nextStep.iconType]}
          label={t(`forms.receipt.nextSteps.${nextStep.name}`)}
          onPress={() => navigation.replace(...nextStep.route)}
        />
      )}
      <ButtonRow>
        {state !== 'refused' && (
          <Button
            variant='secondary'
            label={t('forms.receipt.viewRecord')}
            onPress={() => navigation.replace('RecordDetail', { recordId: record.id })}
          />
        )}
        <Button
          variant={nextStep ? 'secondary' : 'primary'}
          label={t('common.actions.done')}
          onPress={() => navigation.goBack()}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen isHeaderScrollable header={<ReceiptHeader state={state} />} footer={footer}>
      {record.lastError && <RefusalNotice error={record.lastError} />}
      {recordIds.length > 1 && (
        <NoticeBanner
          tone={sealedCount === recordIds.length ? 'success' : 'info'}
          message={t('forms.receipt.tripProgress', { sealedCount, total: recordIds.length })}
        />
      )}
      {state === 'sealed' && <HashCard hash={record.hash} sealedAt={record.sealedAt} />}
      <RecordSummary record={record}>
        {hasLotCodeRow && <KeyValueRow label={t('fields.labels.lotId')} value={record.code} />}
      </RecordSummary>
    </Screen>
  );
};

export default RecordReceipt;
