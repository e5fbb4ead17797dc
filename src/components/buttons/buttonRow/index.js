import { Children } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import useIsNarrow from '../../layout/useIsNarrow';
import { createStyles } from './styles';

/** Lays buttons out side by side, and stacks them when their labels do not fit on one line. */
const ButtonRow = ({ children }) => {
  const styles = useStyles(createStyles);
  const cellStyle = [styles.cell, useIsNarrow() && styles.narrowCell];
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={cellStyle}>{button}</View>)}
    </View>
  );
};

export default ButtonRow;
