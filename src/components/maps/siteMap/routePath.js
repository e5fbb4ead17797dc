import { createProjection, toWorldPoint } from '../mapCanvas/camera';

const CURVATURE = 0.14;

const formatPoint = ({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`;

const buildCurve = (start, end) => {
  const control = {
    x: (start.x + end.x) / 2 + (end.y - start.y) * CURVATURE,
    y: (start.y + end.y) / 2 - (end.x - start.x) * CURVATURE,
  };
  return `M${formatPoint(start)}Q${formatPoint(control)} ${formatPoint(end)}`;
};

/** Returns SVG path data with one curve per pair of markers that `links` connects. */
export const buildRoutePath = ({ links, pins, markersByPinId, viewport }) => {
  const project = createProjection(viewport);
  const pointsByPinId = new Map(
    pins.map((pin) => [pin.id, markersByPinId.get(pin.id) ?? project(toWorldPoint(pin))]),
  );
  const curves = links
    .map((pinIds) => pinIds.map((pinId) => pointsByPinId.get(pinId)))
    .filter(([start, end]) => start && end && start !== end)
    .map(([start, end]) => buildCurve(start, end));
  return [...new Set(curves)].join('');
};
