import { clampNumber } from '../../../utils/numbers';

// A world point is { x, y } in Web Mercator, each from 0 to 1. A camera is the world point at the
// centre of the map plus `zoom`. A viewport is a camera plus the map's `width` and `height`.
export const MIN_ZOOM = 4;
export const MAX_ZOOM = 16;
// The map is drawn this far beyond each edge, so that a drag uncovers drawn land.
export const OVERSCAN = 160;
export const DEFAULT_CENTER = { lat: 8.9, lng: 105.05 };

const WORLD_SIZE_AT_ZOOM_ZERO = 256;
const MAX_LATITUDE = 85;
const EQUATOR_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;
const MAX_SCALE_BAR_WIDTH = 80;

const getWorldSize = (zoom) => WORLD_SIZE_AT_ZOOM_ZERO * 2 ** zoom;

export const clampZoom = (zoom) => clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);

export const toWorldPoint = ({ lat, lng }) => {
  const latitude = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI) };
};

export const toPosition = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  lng: (x - 0.5) * 360,
});

/** Returns a function from a world point to its offset from the top left corner of `viewport`. */
export const createProjection = (viewport) => {
  const worldSize = getWorldSize(viewport.zoom);
  return ({ x, y }) => ({
    x: (x - viewport.x) * worldSize + viewport.width / 2,
    y: (y - viewport.y) * worldSize + viewport.height / 2,
  });
};

/** Returns `[west, south, east, north]` of `viewport`, extended by `margin` on each side. */
export const getBounds = ({ x, y, zoom, width, height }, margin) => {
  const halfWidth = (width / 2 + margin) / getWorldSize(zoom);
  const halfHeight = (height / 2 + margin) / getWorldSize(zoom);
  const southWest = toPosition({ x: x - halfWidth, y: y + halfHeight });
  const northEast = toPosition({ x: x + halfWidth, y: y - halfHeight });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
};

/** Returns the camera that shows all `positions` inside `padding`, at `maxZoom` or less. */
export const fitCamera = (positions, { width, height }, { padding, maxZoom }) => {
  const points = positions.map(toWorldPoint);
  const [horizontal, vertical] = ['x', 'y'].map((axis) => {
    const min = points.reduce((value, point) => Math.min(value, point[axis]), Infinity);
    const max = points.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
    return { center: (min + max) / 2, span: max - min };
  });
  const fittingWorldSize = Math.min(
    Math.max(width - padding.left - padding.right, 1) / horizontal.span,
    Math.max(height - padding.top - padding.bottom, 1) / vertical.span,
  );
  const zoom = clampZoom(Math.min(Math.log2(fittingWorldSize / WORLD_SIZE_AT_ZOOM_ZERO), maxZoom));
  return {
    x: horizontal.center + (padding.right - padding.left) / 2 / getWorldSize(zoom),
    y: vertical.center + (padding.bottom - padding.top) / 2 / getWorldSize(zoom),
    zoom,
  };
};

/** Returns the camera after the map is scaled around its centre and then translated. */
export const transformCamera = (camera, { translateX = 0, translateY = 0, scale = 1 }) => {
  const zoom = clampZoom(camera.zoom + Math.log2(scale));
  return {
    x: clampNumber(camera.x - translateX / getWorldSize(zoom), 0, 1),
    y: clampNumber(camera.y - translateY / getWorldSize(zoom), 0, 1),
    zoom,
  };
};

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits the scale bar. */
export const getScaleBar = (camera) => {
  const latitude = toPosition(camera).lat * RADIANS_PER_DEGREE;
  const metersPerPoint = (EQUATOR_METERS * Math.cos(latitude)) / getWorldSize(camera.zoom);
  const maxMeters = metersPerPoint * MAX_SCALE_BAR_WIDTH;
  const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
  const meters = magnitude * [5, 2, 1].find((factor) => factor * magnitude <= maxMeters);
  return { meters, width: meters / metersPerPoint };
};
