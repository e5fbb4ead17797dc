import { toWorldPoint } from '../../../src/components/maps/mapCanvas/camera';
import {
  createClusterIndexes,
  indexMarkersByPinId,
  layOutMarkers,
} from '../../../src/components/maps/siteMap/markers';
import { buildRoutePath } from '../../../src/components/maps/siteMap/routePath';

const VIEWPORT = { ...toWorldPoint({ lat: 8.8, lng: 105 }), zoom: 9, width: 400, height: 600 };

const createPin = (id, overrides) => ({ id, role: 'farm', lat: 8.8, lng: 105, ...overrides });

const getMarkers = (pins, isSplitByRole = false) =>
  layOutMarkers(createClusterIndexes(pins, isSplitByRole), VIEWPORT);

test('no pins give no markers', () => {
  expect(getMarkers([])).toEqual([]);
});

test('nearby pins of one role form a cluster of that role', () => {
  const markers = getMarkers([createPin('a'), createPin('b', { lat: 8.81 })]);

  expect(markers).toMatchObject([{ role: 'farm', pinCount: 2 }]);
});

test('a cluster of several roles has no role', () => {
  const markers = getMarkers([createPin('a'), createPin('b', { role: 'plant' })]);

  expect(markers).toMatchObject([{ role: null, pinCount: 2 }]);
});

test('coincident pins split by role are drawn side by side', () => {
  const markers = getMarkers([createPin('a'), createPin('b', { role: 'plant' })], true);

  expect(markers.map(({ x }) => Math.round(x))).toEqual([180, 220]);
});

test('5,000 pins are all reachable through fewer than 50 markers', () => {
  const pins = Array.from({ length: 5000 }, (_, index) =>
    createPin(`pin-${index}`, { lat: 8.3 + (index % 100) / 100, lng: 104.75 + index / 10_000 }),
  );

  const markers = getMarkers(pins);

  expect(markers.length).toBeLessThan(50);
  expect(indexMarkersByPinId(markers).size).toBe(5000);
});

test('links from one cluster to one pin share a curve', () => {
  const pins = [createPin('a'), createPin('b'), createPin('plant', { role: 'plant', lat: 9.2 })];
  const markersByPinId = indexMarkersByPinId(getMarkers(pins, true));
  const links = [
    ['a', 'plant'],
    ['b', 'plant'],
  ];

  const path = buildRoutePath({ links, pins, markersByPinId, viewport: VIEWPORT });

  expect(path).toBe('M200.0 300.0Q179.4 226.3 200.0 152.5');
});

test('a link to an off-screen pin is still drawn', () => {
  const pins = [createPin('a'), createPin('hatchery', { role: 'hatchery', lng: 109 })];
  const markersByPinId = indexMarkersByPinId(getMarkers(pins, true));
  const links = [['hatchery', 'a']];

  const path = buildRoutePath({ links, pins, markersByPinId, viewport: VIEWPORT });

  expect(path).toMatch(/^M1656\.4 300\.0Q.* 200\.0 300\.0$/);
});
