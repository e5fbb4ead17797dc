import { useMemo, useRef } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { clampZoom, transformCamera } from './camera';

// A drag that starts vertically fails the pan, so the enclosing scroll view receives it.
const HORIZONTAL_ACTIVATION = { activeOffsetX: [-8, 8], failOffsetY: [-8, 8] };
// This distance is below a scroll view's touch slop, so the map receives every drag.
const IMMEDIATE_ACTIVATION = { minDistance: 5 };

const createDrag = (startCamera) => ({
  startCamera,
  transform: { translateX: 0, translateY: 0, scale: 1 },
  animatedOffset: new Animated.ValueXY(),
  animatedScale: new Animated.Value(1),
});

/**
 * Pans and pinches by transforming the drawn layer, and calls `onCameraChange` once, when the last
 * gesture ends. Each `camera` has its own animated values, so one render redraws and resets them.
 */
const useMapGesture = ({ camera, size, allowsScroll, onCameraChange }) => {
  const drag = useMemo(() => createDrag(camera), [camera]);
  const activeGestureCount = useRef(0);

  const setTransform = (transform) => {
    drag.transform = transform;
    drag.animatedOffset.setValue({ x: transform.translateX, y: transform.translateY });
    drag.animatedScale.setValue(transform.scale);
  };

  const lifecycleCallbacks = {
    onActivate: () => {
      activeGestureCount.current += 1;
    },
    onDeactivate: () => {
      activeGestureCount.current -= 1;
      if (activeGestureCount.current > 0) return;
      onCameraChange(transformCamera(drag.startCamera, drag.transform));
    },
  };

  const pan = usePanGesture({
    ...lifecycleCallbacks,
    ...(allowsScroll ? HORIZONTAL_ACTIVATION : IMMEDIATE_ACTIVATION),
    testID: 'map-pan',
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { translateX, translateY, scale } = drag.transform;
      setTransform({ translateX: translateX + changeX, translateY: translateY + changeY, scale });
    },
  });

  const pinch = usePinchGesture({
    ...lifecycleCallbacks,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const { translateX, translateY, scale } = drag.transform;
      const zoom = clampZoom(camera.zoom + Math.log2(scale * scaleChange));
      const ratio = 2 ** (zoom - camera.zoom) / scale;
      const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      setTransform({
        translateX: focus.x + (translateX - focus.x) * ratio,
        translateY: focus.y + (translateY - focus.y) * ratio,
        scale: scale * ratio,
      });
    },
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch),
    transform: [...drag.animatedOffset.getTranslateTransform(), { scale: drag.animatedScale }],
  };
};

export default useMapGesture;
