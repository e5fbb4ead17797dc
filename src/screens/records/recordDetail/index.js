import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import NoticeBanner from '../../../components/cards/noticeBanner';
import Screen from '../../../components/layout/screen';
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
// In a narrower window, two buttons fit side by side only without their icons.
const MIN_WIDTH_FOR_ICONS = 360;

const RecordDetail = ({ route }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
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
          icon={width >= MIN_WIDTH_FOR_ICONS ? icon : undefined}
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
