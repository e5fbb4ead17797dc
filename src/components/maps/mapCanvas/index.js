import { useMemo } from 'react';
import { Animated, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useStyles } from '../../../themes';
import { OVERSCAN } from './camera';
import MapControls from './MapControls';
import { CONTROL_SIZE, createStyles } from './styles';
import Terrain from './Terrain';
import { layOutTownLabels } from './townLabels';
import useMapGesture from './useMapGesture';

const SCALE_BAR_BOX = { left: 0, top: 0, right: 96, bottom: 40 };

/**
 * Draws the map for `camera` at `size`. `lines` are SVG elements and `children` are absolutely
 * positioned views; both move with the land. Town labels avoid the `obstacles` boxes.
 */
const MapCanvas = (props) => {
  const { camera, size, allowsScroll, obstacles, lines, children, onCameraChange, onFit } = props;
  const styles = useStyles(createStyles);
  const { gesture, transform } = useMapGesture({ camera, size, allowsScroll, onCameraChange });
  const viewport = useMemo(() => ({ ...camera, ...size }), [camera, size]);
  const controlsBox = {
    left: size.width - CONTROL_SIZE,
    top: 0,
    right: size.width,
    bottom: CONTROL_SIZE * (onFit ? 3 : 2),
  };
  const labels = layOutTownLabels(viewport, [SCALE_BAR_BOX, controlsBox, ...obstacles]);
  const width = size.width + 2 * OVERSCAN;
  const height = size.height + 2 * OVERSCAN;

  return (
    <>
      <GestureDetector gesture={gesture} touchAction={allowsScroll ? 'pan-y' : 'none'}>
        <View style={styles.layer} collapsable={false}>
          <Animated.View style={[styles.layer, { transform }]}>
            <View style={styles.drawing} aria-hidden>
              <Svg
                width={width}
                height={height}
                viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
              >
                <Terrain viewport={viewport} labels={labels}>
                  {lines}
                </Terrain>
              </Svg>
            </View>
            {children}
          </Animated.View>
        </View>
      </GestureDetector>
      <MapControls camera={camera} onCameraChange={onCameraChange} onFit={onFit} />
    </>
  );
};

export default MapCanvas;
