import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import RowContent from '../../lists/rowContent';
import AppText from '../../text/appText';
import FieldMessage from '../fieldMessage';
import { createStyles } from './styles';

/** A radio group. `isLabelHidden` keeps `label` for screen readers only. */
const OptionCards = ({ label, isLabelHidden = false, options, value, onChange, error }) => {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View role='radiogroup' aria-label={label} style={styles.group}>
        {Boolean(label) && !isLabelHidden && <AppText variant='label'>{label}</AppText>}
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role='radio'
              aria-checked={isSelected}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[styles.card, isSelected && styles.selectedCard]}
            >
              <RowContent
                type={option.type}
                icon={option.icon}
                avatarStyle={isSelected && styles.selectedAvatar}
                title={option.title}
                subtitle={option.description}
                value={option.trailing}
                right={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'selected' : 'inputBorder'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </View>
      <FieldMessage error={error} />
    </View>
  );
};

export default OptionCards;
