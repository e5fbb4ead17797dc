import { ActivityIndicator } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import Touchable from '../touchable';
import { createStyles } from './styles';

const CONTENT_COLORS = { primary: 'onPrimary', secondary: 'text', danger: 'error' };

const Button = ({
  label,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} />}
      <AppText variant='rowTitle' color={color} align='center' style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default Button;
