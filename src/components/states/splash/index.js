import { View } from 'react-native';

import Logo from '../../../assets/illustrations/logo';
import { useStyles } from '../../../themes';
import { createStyles } from './styles';

/** Continues the native launch screen while the session is restored. */
const Splash = () => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.splash}>
      <Logo size={112} />
    </View>
  );
};

export default Splash;
