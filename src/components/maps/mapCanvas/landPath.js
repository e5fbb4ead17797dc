import outline from '../../../assets/maps/outline.json';
import { createProjection, OVERSCAN, toWorldPoint } from './camera';

const VISIBLE_CELL = 4;

const LAND_RINGS = outline.land.map((ring) => ring.map(([lng, lat]) => toWorldPoint({ lat, lng })));

const getAxisIndex = (offset, length) => (offset >= -OVERSCAN) + (offset > length + OVERSCAN);

/** Returns the index of the cell that holds a point in a 3×3 grid centred on the drawn area. */
const getCellIndex = ({ x, y }, { width, height }) =>
  3 * getAxisIndex(y, height) + getAxisIndex(x, width);

/** Drops each off-screen vertex whose neighbours share its cell; no visible pixel changes. */
const cullVertices = (points, viewport) => {
  const cells = points.map((point) => getCellIndex(point, viewport));
  return points.filter(
    (point, index) =>
      cells[index] === VISIBLE_CELL ||
      cells[index] !== cells.at(index - 1) ||
      cells[index] !== cells[(index + 1) % cells.length],
  );
};

/** Returns the SVG path data of the land in `viewport`. */
export const buildLandPath = (viewport) => {
  const project = createProjection(viewport);
  return LAND_RINGS.map((ring) => cullVertices(ring.map(project), viewport))
    .filter((points) => points.length > 2)
    .map((points) => `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`)
    .join('');
};
