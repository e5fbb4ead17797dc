import Supercluster from 'supercluster';
import { createProjection, getBounds, toWorldPoint } from '../mapCanvas/camera';

export const MARKER_SIZE = 34;
// Public farm pins are 0.01° apart, which exceeds CLUSTER_RADIUS at this zoom.
export const MAX_CLUSTER_ZOOM = 13;

const CLUSTER_RADIUS = 52;
const MIN_MARKER_DISTANCE = MARKER_SIZE + 6;
const SEPARATION_PASS_COUNT = 8;

const createClusterIndex = (pins) =>
  new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ pin }) => ({ role: pin.role }),
    reduce: (state, { role }) => {
      if (state.role !== role) state.role = null;
    },
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

/** With `isSplitByRole`, pins of different roles never share a cluster. */
export const createClusterIndexes = (pins, isSplitByRole) => {
  if (pins.length === 0) return [];
  if (!isSplitByRole) return [createClusterIndex(pins)];
  const roles = [...new Set(pins.map(({ role }) => role))];
  return roles.map((role) => createClusterIndex(pins.filter((pin) => pin.role === role)));
};

const createMarker = (clusterIndex, { id, properties, geometry }, project) => {
  const [lng, lat] = geometry.coordinates;
  const point = project(toWorldPoint({ lat, lng }));
  const { pin } = properties;
  if (pin) return { ...point, key: pin.id, role: pin.role, pinCount: 1, getPins: () => [pin] };
  return {
    ...point,
    key: `${properties.role}-${id}`,
    role: properties.role,
    pinCount: properties.point_count,
    getPins: () => clusterIndex.getLeaves(id, Infinity).map((leaf) => leaf.properties.pin),
    getExpansionZoom: () => clusterIndex.getClusterExpansionZoom(id),
  };
};

/** Moves each marker away from those nearer than MIN_MARKER_DISTANCE, by half of the overlap. */
const separateMarkers = (markers) =>
  markers.map((marker, index) => {
    let { x, y } = marker;
    markers.forEach((other, otherIndex) => {
      if (other === marker) return;
      const offsetY = marker.y - other.y;
      // Coincident markers have no direction between them, so their order gives one.
      const offsetX = marker.x - other.x || (offsetY ? 0 : Math.sign(index - otherIndex));
      const distance = Math.hypot(offsetX, offsetY);
      const share = Math.max(MIN_MARKER_DISTANCE - distance, 0) / distance / 2;
      x += offsetX * share;
      y += offsetY * share;
    });
    return { ...marker, x, y };
  });

/** Returns the markers in `viewport`. `role` is null for a mixed cluster. */
export const layOutMarkers = (clusterIndexes, viewport) => {
  const project = createProjection(viewport);
  const bounds = getBounds(viewport, MARKER_SIZE);
  const zoom = Math.min(Math.round(viewport.zoom), MAX_CLUSTER_ZOOM);
  let markers = clusterIndexes.flatMap((clusterIndex) =>
    clusterIndex
      .getClusters(bounds, zoom)
      .map((feature) => createMarker(clusterIndex, feature, project)),
  );
  for (let pass = 0; pass < SEPARATION_PASS_COUNT; pass += 1) markers = separateMarkers(markers);
  return markers;
};

export const indexMarkersByPinId = (markers) =>
  new Map(markers.flatMap((marker) => marker.getPins().map(({ id }) => [id, marker])));

export const getMarkerBox = ({ x, y }) => ({
  left: x - MARKER_SIZE / 2,
  right: x + MARKER_SIZE / 2,
  top: y - MARKER_SIZE / 2,
  bottom: y + MARKER_SIZE / 2,
});
