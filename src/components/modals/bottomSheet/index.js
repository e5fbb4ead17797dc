import X from 'lucide-react-native/icons/x';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  Easing,
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import { useIsScreenFocused } from '../../layout/screenFocus';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const SLIDE_DISTANCE = 120;
const SLIDE_ANIMATION = { duration: 220, easing: Easing.out(Easing.cubic), useNativeDriver: true };

/**
 * `onClose` asks the parent to hide the sheet. `onHidden` runs once it has left the screen; iOS
 * ignores another modal, camera or share dialog that is presented earlier.
 */
const BottomSheet = ({
  isVisible,
  onClose,
  onHidden,
  title,
  children,
  footer,
  isScrollable = true,
  isPadded = true,
}) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));
  // A Modal would otherwise cover a screen that opens later, such as sign-in after a 401.
  const isShown = useIsScreenFocused() && Boolean(isVisible);
  const handleHidden = isVisible ? undefined : onHidden;
  const wasShown = useRef(false);

  // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
  useLayoutEffect(() => {
    if (!isShown) return undefined;
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, [isShown]);

  useEffect(() => {
    if (wasShown.current === isShown) return;
    wasShown.current = isShown;
    Animated.timing(translateY, {
      ...SLIDE_ANIMATION,
      toValue: isShown ? 0 : SLIDE_DISTANCE,
    }).start();
    // Modal does not call onDismiss on Android.
    if (!isShown && Platform.OS === 'android') handleHidden?.();
  }, [isShown, handleHidden, translateY]);

  const contentStyle = isPadded && styles.padded;
  return (
    <Modal
      aria-label={title}
      visible={isShown}
      transparent
      animationType='fade'
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={handleHidden}
    >
      <KeyboardAvoidingView
        behavior='padding'
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { paddingTop: insets.top }]}
      >
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}
        >
          <View style={styles.header}>
            <AppText role='heading' variant='title' style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label={t('common.actions.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps='handled'
              alwaysBounceVertical={false}
              contentContainerStyle={contentStyle}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fixedContent, contentStyle]}>{children}</View>
          )}
          <View style={styles.footer}>{footer}</View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

export default BottomSheet;
