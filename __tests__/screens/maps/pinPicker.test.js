import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import PinPicker from '../../../src/components/maps/pinPicker';
import useGps from '../../../src/hooks/useGps';
import { layOutMap } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderPicker = async (location) => {
  const onChange = jest.fn();
  const Form = () => {
    const [value, setValue] = useState(null);
    onChange.mockImplementation(setValue);
    return <PinPicker value={value} onChange={onChange} gps={useGps()} />;
  };
  await renderScreen(Form, { device: createMemoryDevice({ location }) });
  return onChange;
};

const getGpsButton = () => screen.getByRole('button', { name: 'Use my GPS location' });

const typeCoordinates = (latitude, longitude) => {
  fireEvent.changeText(screen.getByLabelText('Latitude'), latitude);
  fireEvent.changeText(screen.getByLabelText('Longitude'), longitude);
};

test('coordinates typed with decimal commas set the pin', async () => {
  const onChange = await renderPicker();

  typeCoordinates('8,76', '104,990');

  expect(onChange).toHaveBeenLastCalledWith({ lat: 8.76, lng: 104.99 });
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('104,990');
});

test('swapped coordinates give no pin and name the range', async () => {
  const onChange = await renderPicker();

  typeCoordinates('104.99', '8.76');

  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(screen.getByText('Enter degrees from −90 to 90, such as 8.76')).toBeOnTheScreen();
});

test('the GPS position replaces typed coordinates', async () => {
  const onChange = await renderPicker();
  typeCoordinates('9', '105');

  fireEvent.press(getGpsButton());

  expect(await screen.findByDisplayValue('8.6512')).toBeOnTheScreen();
  expect(onChange).toHaveBeenLastCalledWith({ lat: 8.6512, lng: 105.0034 });
});

test('the GPS button is disabled when location is already denied', async () => {
  await renderPicker({ getPermission: async () => 'denied' });

  expect(getGpsButton()).toBeDisabled();
});

test('refusing the permission dialog disables the GPS button', async () => {
  await renderPicker({
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'denied',
  });

  fireEvent.press(getGpsButton());

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  expect(getGpsButton()).toBeDisabled();
});

test('a GPS timeout is explained and can be retried', async () => {
  await renderPicker({ getPosition: () => Promise.reject(new Error('location_timeout')) });

  fireEvent.press(getGpsButton());

  expect(await screen.findByText(/No GPS signal/)).toBeOnTheScreen();
  expect(getGpsButton()).toBeEnabled();
});

test('dragging the map to the right moves the pin west', async () => {
  const onChange = await renderPicker();
  await layOutMap();

  await act(async () =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0, translationY: 0 },
      { state: State.ACTIVE, translationX: 0, translationY: 0 },
      { translationX: 100, translationY: 0 },
      { state: State.END, translationX: 100, translationY: 0 },
    ]),
  );

  expect(onChange.mock.calls).toEqual([[{ lat: 8.9, lng: 104.775342 }]]);
});

test('zooming sets no pin', async () => {
  const onChange = await renderPicker();
  await layOutMap();

  fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(screen.getByText('10 km', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
