import outline from '../../../assets/maps/outline.json';
import { createProjection, toWorldPoint } from './camera';

export const LABEL_FONT_SIZE = 12;
export const LABEL_BASELINE_OFFSET = 7;

const AVERAGE_CHARACTER_WIDTH = 0.6 * LABEL_FONT_SIZE;
const LABEL_GAP = 14;
const MIN_ZOOM_BY_RANK = [0, 7.5, 9];

// The outline lists towns by rank, so a larger town gets its label first.
const TOWNS = outline.towns.map((town, id) => ({ ...town, id, ...toWorldPoint(town) }));

const getLabelBox = ({ name, x, y }) => {
  const halfWidth = (name.length * AVERAGE_CHARACTER_WIDTH) / 2;
  const top = y - LABEL_BASELINE_OFFSET - LABEL_FONT_SIZE;
  return { left: x - halfWidth, right: x + halfWidth, top, bottom: y + 3 };
};

const hasOverlap = (first, second, gap) =>
  first.left < second.right + gap &&
  second.left < first.right + gap &&
  first.top < second.bottom + gap &&
  second.top < first.bottom + gap;

const isInViewport = (box, { width, height }) =>
  box.left >= 0 && box.top >= 0 && box.right <= width && box.bottom <= height;

/** Returns the labels in `viewport` that overlap neither each other nor an `obstacles` box. */
export const layOutTownLabels = (viewport, obstacles) => {
  const project = createProjection(viewport);
  const labels = [];
  for (const town of TOWNS.filter(({ rank }) => viewport.zoom >= MIN_ZOOM_BY_RANK[rank])) {
    const label = { id: town.id, name: town.name, ...project(town) };
    const box = getLabelBox(label);
    const isFree =
      isInViewport(box, viewport) &&
      !obstacles.some((obstacle) => hasOverlap(box, obstacle, 0)) &&
      !labels.some((other) => other.name === town.name || hasOverlap(box, other.box, LABEL_GAP));
    if (isFree) labels.push({ ...label, box });
  }
  return labels;
};
