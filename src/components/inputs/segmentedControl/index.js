import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import useIsNarrow from '../../layout/useIsNarrow';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const SegmentedControl = ({ label, options, value, onChange, isFullWidth = false }) => {
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  return (
    <View
      role='radiogroup'
      aria-label={label}
      style={[styles.control, isFullWidth && styles.outlined]}
    >
      {options.map((option, index) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onSelected' : 'text';
        return (
          <Touchable
            key={option.value}
            role='radio'
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel}
            onPress={() => onChange(option.value)}
            style={[
              styles.touchArea,
              isFullWidth && styles.stretched,
              isFullWidth && index > 0 && styles.divided,
            ]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              {option.icon && !isNarrow && <Icon icon={option.icon} size={16} color={color} />}
              <AppText variant='label' color={color} align='center' style={styles.label}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

export default SegmentedControl;
