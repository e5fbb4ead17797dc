import { View } from 'react-native';

import AppText from '../../components/text/appText';
import { useTheme } from '../../themes';

/** The heading and explanation at the top of an access screen. */
const Introduction = ({ title, message }) => {
  const { spacing } = useTheme();
  return (
    <View style={{ gap: spacing.xs }}>
      <AppText role='heading' variant='heading'>
        {title}
      </AppText>
      <AppText color='textSecondary'>{message}</AppText>
    </View>
  );
};

export default Introduction;
