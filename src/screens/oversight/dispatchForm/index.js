import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useDispatchProductMutation } from '../../../api/recalls';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { checkDispatchRules, DISPATCH_FIELDS } from '../../../domain/oversight';
import useSealingMutation from '../../../hooks/useSealingMutation';
import { useTranslation } from '../../../translations';
import { getToday } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import RecordLoader from '../../common/RecordLoader';
import RecordCard from '../RecordCard';
import SealForm from '../SealForm';

const DispatchForm = ({ route }) => {
  const { recordId } = route.params;
  const { t, locale } = useTranslation();
  const dispatchProduct = useSealingMutation(useDispatchProductMutation());
  // The id is saved with the input, so a retry after a restart cannot seal a second dispatch.
  const [dispatchId] = useState(() => createUuid());

  return (
    <RecordLoader recordId={recordId} title={t('reports.dispatch.title')}>
      {(product) => (
        <SealForm
          textScope='reports.dispatch'
          subjectId={recordId}
          fields={DISPATCH_FIELDS}
          defaultValues={{ id: dispatchId, dispatchedOn: getToday() }}
          checkRules={(values) => checkDispatchRules(product, values)}
          sendValues={(values) => dispatchProduct({ recordId, ...values })}
        >
          <RecordCard record={product}>
            <KeyValueRow
              label={t('records.detail.available')}
              value={formatKg(product.availableQty, locale)}
            />
          </RecordCard>
        </SealForm>
      )}
    </RecordLoader>
  );
};

export default DispatchForm;
