import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { ScreenFocusContext } from '../../../src/components/layout/screenFocus';
import ActionMenuSheet from '../../../src/components/modals/actionMenuSheet';
import ConfirmationSheet from '../../../src/components/modals/confirmationSheet';
import { renderComponent } from '../../support/renderComponent';

afterEach(() => jest.restoreAllMocks());

test.each(['ios', 'android'])('on %s, a menu action runs once, after the sheet is hidden', (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onPress = jest.fn();
  const createMenu = (isVisible) => (
    <ActionMenuSheet
      isVisible={isVisible}
      title='Photo'
      actions={[{ label: 'Camera', onPress }]}
      onClose={() => {}}
    />
  );
  renderComponent(createMenu(true));

  fireEvent.press(screen.getByRole('button', { name: 'Camera' }));
  expect(onPress).not.toHaveBeenCalled();
  screen.rerender(createMenu(false));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a busy confirmation cannot be closed', () => {
  const onClose = jest.fn();
  renderComponent(<ConfirmationSheet isVisible isBusy title='Release?' onClose={onClose} />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet is hidden while another screen covers its own', () => {
  renderComponent(
    <ScreenFocusContext.Provider value={false}>
      <ConfirmationSheet isVisible title='Release?' onClose={() => {}} />
    </ScreenFocusContext.Provider>,
  );

  expect(screen.queryByText('Release?')).toBeNull();
});

test('opening a sheet dismisses the keyboard', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderComponent(<ConfirmationSheet isVisible={false} title='Release?' />);

  screen.rerender(<ConfirmationSheet isVisible title='Release?' />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
