import { Pressable } from 'react-native';

import { useStyles } from '../../../themes';
import { createStyles } from './styles';

/** The base of every control. `feedback` is the pressed style: 'opacity' or 'highlight'. */
const Touchable = ({ feedback = 'opacity', isDisabled = false, style, ...pressableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role='button'
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && styles[feedback], isDisabled && styles.disabled]}
      {...pressableProps}
    />
  );
};

export default Touchable;
