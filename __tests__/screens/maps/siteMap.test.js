import { screen } from '@testing-library/react-native';

import SiteMap from '../../../src/components/maps/siteMap';
import { layOutMap, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildSite } from '../../support/traceFactories';

const PLANT = buildSite({ id: 'plant-1', name: 'Plant', role: 'plant', lat: 9.6 });
const FIRST_FARM = buildSite({ name: 'First farm', lat: 8.62 });

const renderMap = async (secondFarmLatitude) => {
  const onSelect = jest.fn();
  const secondFarm = buildSite({ id: 'farm-2', name: 'Second farm', lat: secondFarmLatitude });
  const pins = [PLANT, FIRST_FARM, secondFarm];
  await renderScreen(() => <SiteMap pins={pins} onSelect={onSelect} />);
  await layOutMap();
  return onSelect;
};

test('pressing a cluster zooms until its pins are separate', async () => {
  await renderMap(8.63);

  await pressButton('2 facilities');

  expect(screen.getAllByRole('button', { name: /farm$/ })).toHaveLength(2);
});

test('farms that share a pin are selected from a list', async () => {
  const onSelect = await renderMap(8.62);

  await pressButton('2 facilities');
  await pressButton(/Second farm/);

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 'farm-2' }));
});

test('the fit button brings back the pins that a zoom hid', async () => {
  await renderMap(8.63);
  await pressButton('2 facilities');
  expect(screen.queryByRole('button', { name: 'Plant' })).toBeNull();

  await pressButton('Show all pins');

  expect(screen.getByRole('button', { name: 'Plant' })).toBeOnTheScreen();
});
