import { useMemo, useState } from 'react';

import MapCanvas from '../mapCanvas';
import { DEFAULT_CENTER, fitCamera } from '../mapCanvas/camera';
import Marker from './Marker';
import {
  createClusterIndexes,
  getMarkerBox,
  indexMarkersByPinId,
  layOutMarkers,
  MAX_CLUSTER_ZOOM,
} from './markers';
import RouteLines from './RouteLines';

// The right padding clears the zoom buttons; a full-screen map also clears a card at the bottom.
const EMBEDDED_PADDING = { top: 32, right: 80, bottom: 32, left: 48 };
const FULL_SCREEN_PADDING = { top: 56, right: 76, bottom: 120, left: 40 };
const SINGLE_PIN_ZOOM = 9;
const MAX_FIT_ZOOM = 11;

const ClusteredMap = ({ pins, links, size, isFullScreen, selectedId, onSelect, onSelectMany }) => {
  const padding = isFullScreen ? FULL_SCREEN_PADDING : EMBEDDED_PADDING;

  // A camera that the user moved applies only to the pins that it was moved over.
  const [movement, setMovement] = useState(null);
  const moveCamera = (movedCamera) => setMovement({ pins, camera: movedCamera });
  const hasMoved = movement?.pins === pins;
  const fittedCamera = useMemo(() => {
    const maxZoom = pins.length > 1 ? MAX_FIT_ZOOM : SINGLE_PIN_ZOOM;
    return fitCamera(pins.length > 0 ? pins : [DEFAULT_CENTER], size, { padding, maxZoom });
  }, [pins, size, padding]);
  const camera = hasMoved ? movement.camera : fittedCamera;

  const hasRoute = Boolean(links);
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const clusterIndexes = useMemo(() => createClusterIndexes(pins, hasRoute), [pins, hasRoute]);
  const markers = useMemo(
    () => layOutMarkers(clusterIndexes, viewport),
    [clusterIndexes, viewport],
  );
  const markersByPinId = hasRoute || selectedId ? indexMarkersByPinId(markers) : new Map();

  const expandCluster = (marker) => {
    const clusterPins = marker.getPins();
    const expansionZoom = marker.getExpansionZoom();
    if (expansionZoom > MAX_CLUSTER_ZOOM) {
      onSelectMany(clusterPins);
      return;
    }
    const clusterCamera = fitCamera(clusterPins, size, { padding, maxZoom: MAX_CLUSTER_ZOOM });
    moveCamera({ ...clusterCamera, zoom: Math.max(clusterCamera.zoom, expansionZoom) });
  };

  const getPressHandler = (marker) => {
    if (marker.pinCount > 1) return () => expandCluster(marker);
    return onSelect && (() => onSelect(marker.getPins()[0]));
  };

  return (
    <MapCanvas
      camera={camera}
      size={size}
      allowsScroll={!isFullScreen}
      obstacles={markers.map(getMarkerBox)}
      onCameraChange={moveCamera}
      onFit={hasMoved ? () => setMovement(null) : undefined}
      lines={
        hasRoute && (
          <RouteLines
            links={links}
            pins={pins}
            markersByPinId={markersByPinId}
            viewport={viewport}
          />
        )
      }
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          marker={marker}
          isSelected={marker === markersByPinId.get(selectedId)}
          onPress={getPressHandler(marker)}
        />
      ))}
    </MapCanvas>
  );
};

export default ClusteredMap;
