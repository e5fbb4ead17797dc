import { useState } from 'react';

import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import EmptyState from '../../../components/states/emptyState';
import QueryState from '../../../components/states/queryState';
import useSession from '../../../hooks/useSession';
import useStock from '../../../hooks/useStock';
import { useTranslation } from '../../../translations';
import ApprovalNotice from '../ApprovalNotice';
import { listSubjects } from './controller';
import SendForm from './SendForm';

const HandoverForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { facility } = useSession();
  const stock = useStock();
  const { subjectType } = route.params;
  const subjects = stock.data ? listSubjects(subjectType, stock.data) : [];
  const header = (
    <PlainHeader title={t(`handovers.form.${subjectType}.title`)} onBack={navigation.goBack} />
  );

  // Once shown, the form stays: sending the last lot empties the stock before the screen closes.
  const [hasForm, setHasForm] = useState(false);
  if (!hasForm && subjects.length > 0) setHasForm(true);

  if (hasForm) {
    return <SendForm {...route.params} header={header} subjects={subjects} stock={stock} />;
  }
  // Only the approval notice lacks a gutter of its own.
  return (
    <Screen header={header} isPadded={facility.status !== 'approved'}>
      <ApprovalNotice facility={facility} />
      <QueryState query={stock} skeleton='detail'>
        {() => (
          <EmptyState
            title={t('handovers.form.emptyTitle')}
            message={t(`handovers.form.${subjectType}.emptyMessage`)}
            actionLabel={t('handovers.form.viewSent')}
            onAction={() => navigation.popTo('HandoverInbox', { direction: 'sent' })}
          />
        )}
      </QueryState>
    </Screen>
  );
};

export default HandoverForm;
