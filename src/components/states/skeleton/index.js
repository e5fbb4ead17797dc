import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const PULSE_ANIMATION = { toValue: 1, duration: 1400, useNativeDriver: true };
const PULSE_OPACITY = { inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] };

/** A loading placeholder. `variant` 'detail' adds a card above the rows of 'list'. */
const Skeleton = ({ variant = 'list', rowCount = variant === 'list' ? 7 : 3 }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.loop(Animated.timing(progress, PULSE_ANIMATION));
    animation.start();
    return () => animation.stop();
  }, [progress]);

  return (
    <Animated.View
      accessible
      role='progressbar'
      aria-label={t('common.loading')}
      style={[styles.container, { opacity: progress.interpolate(PULSE_OPACITY) }]}
    >
      {variant === 'detail' && <View style={styles.card} />}
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.avatar} />
          <View style={styles.texts}>
            <View style={[styles.line, styles.title]} />
            <View style={[styles.line, styles.subtitle]} />
          </View>
          <View style={[styles.line, styles.value]} />
        </View>
      ))}
    </Animated.View>
  );
};

export default Skeleton;
