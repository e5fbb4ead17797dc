import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Chip from '../../inputs/chip';
import FieldLabel from '../fieldLabel';
import { createStyles } from './styles';

const PondChips = ({ ponds, selectedId, hasError, onSelect }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const label = t('fields.labels.pondId');
  return (
    <>
      <FieldLabel isRequired label={label} hasError={hasError} />
      <View role='radiogroup' aria-label={label} style={styles.chips}>
        {ponds.map(({ id, name }) => (
          <Chip
            key={id}
            role='radio'
            aria-checked={id === selectedId}
            label={name}
            isSelected={id === selectedId}
            onPress={() => id !== selectedId && onSelect(id)}
          />
        ))}
      </View>
    </>
  );
};

export default PondChips;
