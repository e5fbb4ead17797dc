import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../../themes';
import useRefreshControl from '../useRefreshControl';
import { createStyles } from './styles';

/** The layout of every screen: a header, a body, and a footer that stays above the keyboard. */
const Screen = ({
  header,
  footer,
  children,
  isScrollable = true,
  isPadded = isScrollable,
  isHeaderScrollable = false,
  onRefresh,
  scrollRef,
}) => {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const isHeaderInScrollView = isScrollable && isHeaderScrollable;

  return (
    // An edge-to-edge Android window does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior='padding'
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      {/* The scroll view starts below the status bar, which would hide its refresh indicator. */}
      {isHeaderInScrollView ? (
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      ) : (
        header
      )}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps='handled'
          refreshControl={refreshControl}
          contentContainerStyle={styles.scrollContent}
        >
          {isHeaderInScrollView && (
            <View style={styles.headerClip}>
              <View style={{ marginTop: -insets.top }}>{header}</View>
            </View>
          )}
          <View style={[styles.scrollContent, isPadded && styles.padded]}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, isPadded && styles.padded]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
      <View style={{ height: bottomInset }} />
    </KeyboardAvoidingView>
  );
};

export default Screen;
