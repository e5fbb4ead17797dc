import { isValidElement } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** `value` is text or an element. */
const KeyValueRow = ({ label, value, isTotal = false }) => {
  const styles = useStyles(createStyles);
  const labelProps = isTotal ? { variant: 'input' } : { color: 'textSecondary' };
  const valueProps = isTotal ? { variant: 'title', weight: 'bold' } : { variant: 'label' };
  return (
    <View style={[styles.row, isTotal && styles.totalRow]}>
      <AppText style={styles.label} {...labelProps}>
        {label}
      </AppText>
      <View style={[styles.value, isValidElement(value) && styles.elementValue]}>
        {isValidElement(value) ? (
          value
        ) : (
          <AppText align='right' style={styles.valueText} {...valueProps}>
            {value}
          </AppText>
        )}
      </View>
    </View>
  );
};

export default KeyValueRow;
