import {
  createProjection,
  fitCamera,
  getScaleBar,
  toPosition,
  toWorldPoint,
  transformCamera,
} from '../../../src/components/maps/mapCanvas/camera';

const SIZE = { width: 400, height: 300 };
const FIT_OPTIONS = { padding: { top: 20, right: 60, bottom: 20, left: 20 }, maxZoom: 11 };
const NAM_CAN = { lat: 8.76, lng: 104.99 };

test('toPosition inverts toWorldPoint', () => {
  expect(toPosition(toWorldPoint(NAM_CAN))).toEqual({
    lat: expect.closeTo(8.76, 9),
    lng: expect.closeTo(104.99, 9),
  });
});

test('a pole has a finite world point', () => {
  expect(toWorldPoint({ lat: 90, lng: 0 }).y).toBeCloseTo(0.0016, 4);
});

test('fitCamera puts the outermost positions on the padding edges', () => {
  const positions = [NAM_CAN, { lat: 8.76, lng: 106 }];
  const project = createProjection({ ...fitCamera(positions, SIZE, FIT_OPTIONS), ...SIZE });

  const offsets = positions.map((position) => Math.round(project(toWorldPoint(position)).x));

  expect(offsets).toEqual([20, 340]);
});

test('fitCamera uses maxZoom for a single position', () => {
  expect(fitCamera([NAM_CAN], SIZE, FIT_OPTIONS).zoom).toBe(11);
});

test('a drag to the right moves the camera west', () => {
  const camera = transformCamera({ x: 0.5, y: 0.5, zoom: 4 }, { translateX: 1024 });

  expect(camera).toEqual({ x: 0.25, y: 0.5, zoom: 4 });
});

test.each([
  [2, 11],
  [1000, 16],
  [0.001, 4],
])('scale %p from zoom 10 gives zoom %p', (scale, expectedZoom) => {
  expect(transformCamera({ x: 0.5, y: 0.5, zoom: 10 }, { scale }).zoom).toBe(expectedZoom);
});

test('the scale bar shows a round distance at its true width', () => {
  const scaleBar = getScaleBar({ ...toWorldPoint(NAM_CAN), zoom: 9 });

  expect(scaleBar).toEqual({ meters: 20_000, width: expect.closeTo(66.2, 1) });
});
