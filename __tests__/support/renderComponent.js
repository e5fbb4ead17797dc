import { render } from '@testing-library/react-native';

import { TranslationProvider } from '../../src/translations';

/** Renders a component that needs translations but no store, device or navigator. */
export const renderComponent = (element, { locale = 'en' } = {}) =>
  render(element, {
    wrapper: ({ children }) => (
      <TranslationProvider locale={locale}>{children}</TranslationProvider>
    ),
  });
