import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import LinkButton from '../../buttons/linkButton';
import FieldMessage from '../../inputs/fieldMessage';
import PondChips from '../pondChips';
import useFormField from '../useFormField';
import { createStyles } from './styles';

const PondField = ({ field, ponds, onAddPond }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { value, setValue, errorText, containerRef } = useFormField(field);
  return (
    <View ref={containerRef} collapsable={false}>
      <PondChips ponds={ponds} selectedId={value} hasError={errorText} onSelect={setValue} />
      <FieldMessage error={errorText} />
      <LinkButton icon={Plus} label={t('forms.ponds.add')} onPress={onAddPond} style={styles.add} />
    </View>
  );
};

export default PondField;
