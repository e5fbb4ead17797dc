import Plus from 'lucide-react-native/icons/plus';

import { useStyles } from '../../../themes';
import Button from '../button';
import { createStyles } from './styles';

const FloatingButton = ({ icon = Plus, ...buttonProps }) => {
  const styles = useStyles(createStyles);
  return <Button icon={icon} style={styles.floating} {...buttonProps} />;
};

export default FloatingButton;
