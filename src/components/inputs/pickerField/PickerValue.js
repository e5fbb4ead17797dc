import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import FieldOutline from '../fieldOutline';
import { createStyles } from './styles';

/** The closed state of a field whose value is picked rather than typed. */
const PickerValue = ({ value, placeholder, icon = ChevronDown, ...outlineProps }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <FieldOutline {...outlineProps}>
      <View style={styles.content}>
        <AppText variant='input' color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {value || placeholder || t('common.actions.select')}
        </AppText>
        <Icon icon={icon} color='textSecondary' />
      </View>
    </FieldOutline>
  );
};

export default PickerValue;
