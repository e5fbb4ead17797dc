import { View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/**
 * A field's border with its label in a notch. The top border is two segments beside the label, so
 * the field works on any background and a long label wraps upward.
 */
const FieldOutline = ({ label, isRequired, isFocused, hasError, children }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const activeColor = (hasError && 'error') || (isFocused && 'text');
  const border = { borderColor: colors[activeColor || 'inputBorder'] };
  return (
    <View>
      <View aria-hidden style={styles.notchRow}>
        <View style={[styles.leftCorner, border]} />
        <AppText color={activeColor || 'textSecondary'} style={styles.label}>
          {isRequired ? `${label} *` : label}
        </AppText>
        <View style={[styles.rightCorner, border]} />
      </View>
      <View style={[styles.body, border]}>{children}</View>
    </View>
  );
};

export default FieldOutline;
