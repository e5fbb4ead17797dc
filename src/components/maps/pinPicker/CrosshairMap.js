import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import MapCanvas from '../mapCanvas';
import { toPosition, toWorldPoint } from '../mapCanvas/camera';
import useMapSize from '../mapCanvas/useMapSize';
import { roundPosition } from './coordinates';
import { createStyles } from './styles';

const INITIAL_ZOOM = 9;
const CROSSHAIR_RADIUS = 24;

const getCrosshairBox = ({ width, height }) => ({
  left: width / 2 - CROSSHAIR_RADIUS,
  right: width / 2 + CROSSHAIR_RADIUS,
  top: height / 2 - CROSSHAIR_RADIUS,
  bottom: height / 2 + CROSSHAIR_RADIUS,
});

/** Keeps `center` under a fixed crosshair, and calls `onMove` when the user drags the map. */
const CrosshairMap = ({ center: { lat, lng }, hasPin, onMove }) => {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const [size, handleLayout] = useMapSize();
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const camera = useMemo(() => ({ ...toWorldPoint({ lat, lng }), zoom }), [lat, lng, zoom]);
  const color = hasPin ? colors.primary : colors.textSecondary;

  const handleCameraChange = (nextCamera) => {
    setZoom(nextCamera.zoom);
    const hasPanned = nextCamera.x !== camera.x || nextCamera.y !== camera.y;
    if (hasPanned) onMove(roundPosition(toPosition(nextCamera)));
  };

  return (
    <View role='group' aria-label={t('map.label')} onLayout={handleLayout} style={styles.frame}>
      {size && (
        <MapCanvas
          camera={camera}
          size={size}
          obstacles={[getCrosshairBox(size)]}
          onCameraChange={handleCameraChange}
        />
      )}
      <View style={styles.crosshair} aria-hidden>
        <Svg width={2 * CROSSHAIR_RADIUS} height={2 * CROSSHAIR_RADIUS} viewBox='-24 -24 48 48'>
          <Circle r={14} fill={color} fillOpacity={0.14} stroke={color} strokeWidth={2} />
          <Path d='M0-22v12M0 22V10M-22 0h12M22 0H10' stroke={color} strokeWidth={2} />
          <Circle r={3} fill={color} />
        </Svg>
      </View>
    </View>
  );
};

export default CrosshairMap;
