import { ScrollView, View } from 'react-native';

import { useStyles } from '../../../themes';
import Chip from '../chip';
import { createStyles } from './styles';

/** A single-choice row that scrolls across its parent's gutter. `children` are further chips. */
const FilterChips = ({ label, options, value, onChange, children }) => {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps='handled'
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role='radiogroup' aria-label={label} style={styles.group}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role='radio'
            aria-checked={option.value === value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
      {children}
    </ScrollView>
  );
};

export default FilterChips;
