import { useStyles } from '../../../themes';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import Touchable from '../touchable';
import { createStyles } from './styles';

const LinkButton = ({ label, icon, color = 'link', style, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.link, style]} {...touchableProps}>
      {icon && <Icon icon={icon} size={18} color={color} />}
      <AppText variant='label' color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export default LinkButton;
