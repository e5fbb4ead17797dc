import outline from '../../../src/assets/maps/outline.json';
import { toWorldPoint } from '../../../src/components/maps/mapCanvas/camera';
import { buildLandPath } from '../../../src/components/maps/mapCanvas/landPath';
import { layOutTownLabels } from '../../../src/components/maps/mapCanvas/townLabels';

const createViewport = (position, zoom) => ({
  ...toWorldPoint(position),
  zoom,
  width: 400,
  height: 400,
});

const getLabelNames = (viewport, obstacles = []) =>
  layOutTownLabels(viewport, obstacles).map(({ name }) => name);

const NAM_CAN = { lat: 8.76, lng: 104.99 };

test('the outline is under 150 kB', () => {
  expect(Buffer.byteLength(JSON.stringify(outline))).toBeLessThan(150_000);
});

test('the land path of one district omits most vertices of the outline', () => {
  const vertexCount = buildLandPath(createViewport(NAM_CAN, 11)).split(/[ML]/).length;

  expect(vertexCount).toBeGreaterThan(20);
  expect(vertexCount).toBeLessThan(300);
});

test('a district view labels its towns', () => {
  expect(getLabelNames(createViewport(NAM_CAN, 10))).toEqual(
    expect.arrayContaining(['Năm Căn', 'Cái Nước', 'Ngọc Hiển']),
  );
});

test('a town under an obstacle has no label', () => {
  const centerBox = { left: 180, right: 220, top: 180, bottom: 220 };

  expect(getLabelNames(createViewport(NAM_CAN, 10), [centerBox])).not.toContain('Năm Căn');
});

test('labels do not overlap where towns are dense', () => {
  const hanoiViewport = createViewport({ lat: 21.03, lng: 105.85 }, 10);
  const boxes = layOutTownLabels(hanoiViewport, []).map(({ box }) => box);

  const overlappingBoxes = boxes.filter((box, index) =>
    boxes
      .slice(0, index)
      .some(
        ({ left, right, top, bottom }) =>
          box.left < right && left < box.right && box.top < bottom && top < box.bottom,
      ),
  );

  expect(boxes.length).toBeGreaterThan(10);
  expect(overlappingBoxes).toEqual([]);
});
