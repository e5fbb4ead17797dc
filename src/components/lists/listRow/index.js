import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import RowContent from '../rowContent';
import { createStyles } from './styles';

/** `variant` is 'row' (full width), 'flush' (no gutter), 'plain' (no divider either) or 'card'. */
const ListRow = ({ variant = 'row', onPress, ...contentProps }) => {
  const styles = useStyles(createStyles);
  const style = [styles.container, styles[variant]];
  const content = <RowContent {...contentProps} />;
  return onPress ? (
    <Touchable feedback='highlight' onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
};

export default ListRow;
