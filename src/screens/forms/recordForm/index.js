import { useEffect, useState } from 'react';

import QueryState from '../../../components/states/queryState';
import { toFormValues } from '../../../domain/recordValues';
import useDrafts from '../../../hooks/useDrafts';
import useRecord from '../../../hooks/useRecord';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import FormPlaceholder from '../../common/FormPlaceholder';
import SuspendedScreen from '../../common/SuspendedScreen';
import { createDraft, findMissingSource, isResumable, resumeDraft } from './controller';
import MissingSource from './MissingSource';
import RecordEditor from './RecordEditor';
import useFormStock from './useFormStock';
import useLastValues from './useLastValues';

const RecordForm = ({ navigation, route }) => {
  const { kind, recordId, initialValues } = route.params;
  const { t } = useTranslation();
  const { facility } = useSession();
  const drafts = useDrafts();
  const stockQuery = useFormStock(kind);
  const recordQuery = useRecord(recordId);
  const [lastValues] = useLastValues();
  // Chosen once: a later autosave or change of stock must not reset the form.
  const [openedDraft, setOpenedDraft] = useState(null);

  const { data: stock } = stockQuery;
  const { data: record } = recordQuery;
  const title = recordId ? t(`common.kinds.${kind}`) : t(`forms.titles.${kind}`);
  const isSuspended = facility?.status === 'suspended';
  const isReadOnly =
    !openedDraft && record && (record.status !== 'draft' || record.localState === 'waiting');
  const missingSource = stock && !recordId && findMissingSource(kind, stock);

  useEffect(() => {
    if (isReadOnly) navigation.replace('RecordDetail', { recordId });
  }, [isReadOnly, navigation, recordId]);

  const loadDraft = () => {
    if (recordId) {
      const { values = toFormValues(kind, record), photos = record.photos } =
        drafts.find(({ id }) => id === recordId) ?? {};
      return { id: recordId, kind, values, photos, refusal: record.lastError };
    }
    const unfinishedDraft = drafts.find((draft) => isResumable(draft, route.params));
    if (unfinishedDraft) return resumeDraft(unfinishedDraft);
    return createDraft(kind, { stock, lastValues, initialValues });
  };

  if (isSuspended) {
    if (openedDraft) setOpenedDraft(null);
    return <SuspendedScreen title={title} />;
  }
  if (openedDraft && stock) {
    return <RecordEditor title={title} draft={openedDraft} stock={stock} />;
  }
  if (stock && (recordId ? record && !isReadOnly : !missingSource)) setOpenedDraft(loadDraft());

  return (
    <FormPlaceholder title={title} onRefresh={stockQuery.refetch}>
      <QueryState query={recordId && stock ? recordQuery : stockQuery} skeleton='detail'>
        {() => missingSource && <MissingSource source={missingSource} />}
      </QueryState>
    </FormPlaceholder>
  );
};

export default RecordForm;
