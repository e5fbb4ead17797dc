import { useIsFocused } from '@react-navigation/native';

import { ScreenFocusContext } from '../components/layout/screenFocus';
import ErrorBoundary from '../components/states/errorBoundary';

const ScreenContainer = ({ navigation, children }) => (
  <ScreenFocusContext.Provider value={useIsFocused()}>
    <ErrorBoundary onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
      {children}
    </ErrorBoundary>
  </ScreenFocusContext.Provider>
);

/** The `screenLayout` of every navigator. A render error then affects one screen only. */
export const renderScreenContainer = ({ navigation, children }) => (
  <ScreenContainer navigation={navigation}>{children}</ScreenContainer>
);
