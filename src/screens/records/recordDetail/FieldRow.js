import { View } from 'react-native';

import KeyValueRow from '../../../components/lists/keyValueRow';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

/** A labelled value. A `previousValue` precedes it, struck through. */
const FieldRow = ({ label, value, previousValue }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  if (!previousValue) return <KeyValueRow label={label} value={value} />;

  const change = (
    <View
      accessible
      role='group'
      aria-label={t('records.history.change', { previousValue, value })}
      style={styles.changedValue}
    >
      <AppText color='textSecondary' align='right' style={[styles.valueText, styles.previousValue]}>
        {previousValue}
      </AppText>
      <AppText variant='label' align='right' style={styles.valueText}>
        {value}
      </AppText>
    </View>
  );
  return <KeyValueRow label={label} value={change} />;
};

export default FieldRow;
