import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the map and gives it a size; it draws nothing before its first layout. */
export const layOutMap = async (label = 'Map') => {
  const maps = await screen.findAllByLabelText(label);
  fireEvent(maps.at(-1), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
};
