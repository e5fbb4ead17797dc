import { View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import { createStyles } from './styles';

/** Tinted with `tone`, or outlined without one. */
const Card = ({ tone, style, ...viewProps }) => {
  const { tones } = useTheme();
  const styles = useStyles(createStyles);
  const surface = tone ? { backgroundColor: tones[tone].background } : styles.outlined;
  return <View style={[styles.card, surface, style]} {...viewProps} />;
};

export default Card;
