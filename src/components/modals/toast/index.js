import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useStyles, useTheme } from '../../../themes';
import Icon from '../../icons/icon';
import { TONE_ICONS } from '../../icons/toneIcons';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const ToastMessage = ({ message, tone }) => {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.toast, { backgroundColor: tones[tone].solid }]}>
      <Icon icon={TONE_ICONS[tone]} color='white' />
      <AppText variant='label' color='white' style={styles.message}>
        {message}
      </AppText>
    </View>
  );
};

const renderToast = ({ text1, type }) =>
  text1 ? <ToastMessage message={text1} tone={type} /> : null;

const TOAST_CONFIG = {
  success: renderToast,
  info: renderToast,
  warning: renderToast,
  error: renderToast,
};

/** `tone` is 'success', 'info', 'warning' or 'error'. */
export const showToast = (message, tone = 'success') => {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
};

/** Displays the messages of `showToast`. Render it once, after the navigator. */
export const ToastHost = () => {
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    // The toast covers the title bar, whose buttons must still receive touches.
    <View style={styles.host}>
      <Toast config={TOAST_CONFIG} topOffset={insets.top + spacing.sm} swipeable={false} />
    </View>
  );
};
