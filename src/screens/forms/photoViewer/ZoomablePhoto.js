import ImageOff from 'lucide-react-native/icons/image-off';
import { useRef, useState } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import LinkButton from '../../../components/buttons/linkButton';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { clampTransform, getSwipeOffset } from './controller';
import { createStyles } from './styles';

/** A pinch zooms. A drag moves a zoomed photo, and otherwise calls `onSwipe(indexOffset)`. */
const ZoomablePhoto = ({ uri, label, onSwipe }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const windowSize = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);
  const [offset] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const transform = useRef({ x: 0, y: 0, scale: 1 });

  const updateTransform = (changes) => {
    transform.current = clampTransform({ ...transform.current, ...changes }, windowSize);
    offset.setValue(transform.current);
    scale.setValue(transform.current.scale);
  };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) =>
      updateTransform({ scale: transform.current.scale * scaleChange }),
  });
  const pan = usePanGesture({
    maxPointers: 1,
    onUpdate: ({ changeX, changeY }) =>
      updateTransform({ x: transform.current.x + changeX, y: transform.current.y + changeY }),
    onDeactivate: ({ translationX }) => {
      if (transform.current.scale === 1) onSwipe(getSwipeOffset(translationX));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan);

  if (hasFailed) {
    return (
      <View style={styles.failure}>
        <Icon icon={ImageOff} size={40} color='white' />
        <AppText color='white' align='center'>
          {t('forms.photos.loadFailed')}
        </AppText>
        <LinkButton
          color='white'
          label={t('common.actions.retry')}
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode='contain'
          onError={() => setHasFailed(true)}
          style={[styles.photo, { transform: [...offset.getTranslateTransform(), { scale }] }]}
        />
      </View>
    </GestureDetector>
  );
};

export default ZoomablePhoto;
