import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { createStyles } from './styles';

/** Lays buttons out side by side, and stacks them when their labels do not fit on one line. */
const ButtonRow = ({ children }) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
};

export default ButtonRow;
