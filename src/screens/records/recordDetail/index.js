import { useState } from 'react';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import NoticeBanner from '../../../components/cards/noticeBanner';
import Screen from '../../../components/layout/screen';
import useIsNarrow from '../../../components/layout/useIsNarrow';
import LastUpdated from '../../../components/states/lastUpdated';
import QueryState from '../../../components/states/queryState';
import useRecord from '../../../hooks/useRecord';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Confirmations from './Confirmations';
import Content from './Content';
import Header from './Header';
import { createStyles } from './styles';
import useRecordActions from './useRecordActions';

const FOOTER_ACTION_COUNT = 2;

const RecordDetail = ({ route }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  // On a narrow screen, two buttons fit side by side only without their icons.
  const isNarrow = useIsNarrow();
  const query = useRecord(route.params.recordId);
  const [confirmationName, setConfirmationName] = useState(null);
  const actions = useRecordActions(query.data, setConfirmationName);

  const footer = actions.length > 0 && (
    <ButtonRow>
      {actions.slice(0, FOOTER_ACTION_COUNT).map(({ label, icon, isPrimary, onPress }, index) => (
        <Button
          key={label}
          variant={isPrimary && index === 0 ? 'primary' : 'secondary'}
          label={label}
          icon={isNarrow ? undefined : icon}
          onPress={onPress}
        />
      ))}
    </ButtonRow>
  );

  return (
    <Screen
      header={<Header record={query.data} menuActions={actions.slice(FOOTER_ACTION_COUNT)} />}
      footer={footer}
      isPadded={Boolean(query.data)}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton='detail'>
        {(record) => (
          <>
            <LastUpdated query={query} style={styles.lastUpdated} />
            <Content record={record} />
            {query.isStale && record.hash && !record.badge && (
              <NoticeBanner message={t('records.notices.unverified')} />
            )}
            <Confirmations
              record={record}
              visibleName={confirmationName}
              onClose={() => setConfirmationName(null)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
};

export default RecordDetail;
