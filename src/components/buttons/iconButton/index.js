import { useStyles } from '../../../themes';
import Icon from '../../icons/icon';
import Touchable from '../touchable';
import { createStyles } from './styles';

const IconButton = ({ icon, label, color, isFilled = false, style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      aria-label={label}
      feedback={isFilled ? 'opacity' : 'highlight'}
      style={[styles.button, isFilled && styles.filled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={24} color={color} />
    </Touchable>
  );
};

export default IconButton;
