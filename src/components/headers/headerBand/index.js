import { StatusBar, View } from 'react-native';

import WaveEdge from '../../../assets/illustrations/waveEdge';
import { useStyles, useTheme } from '../../../themes';
import { useIsScreenFocused } from '../../layout/screenFocus';
import TitleBar from '../titleBar';
import { createStyles } from './styles';

const HeaderBand = ({ children, hasWave = true, tone = 'default', ...titleBarProps }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const isFocused = useIsScreenFocused();
  const isError = tone === 'error';
  const backgroundColor = isError ? colors.errorHeader : colors.header;
  return (
    <View style={{ backgroundColor }}>
      {isError && isFocused && <StatusBar barStyle='light-content' />}
      <TitleBar color={isError ? 'white' : 'text'} {...titleBarProps} />
      {children && <View style={styles.content}>{children}</View>}
      {hasWave && <WaveEdge />}
    </View>
  );
};

export default HeaderBand;
