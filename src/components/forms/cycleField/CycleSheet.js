import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { toggleId } from '../../../utils/values';
import Button from '../../buttons/button';
import CheckboxRow from '../../inputs/checkboxRow';
import OptionCards from '../../inputs/optionCards';
import BottomSheet from '../../modals/bottomSheet';

const CycleSheet = ({ isVisible, isMultiple, cycles, selectedIds, onChange, onClose }) => {
  const { t, locale } = useTranslation();
  const title = isMultiple ? t('forms.cycles.harvestTitle') : t('forms.cycles.logTitle');
  const options = cycles.map((cycle) => ({
    value: cycle.id,
    title: t('forms.cycles.stockedOn', { date: formatDate(cycle.stockedOn, locale) }),
    description: joinDetails(t(`common.species.${cycle.species}`), cycle.batchCode),
  }));

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      footer={<Button label={t('common.actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {isMultiple ? (
        <View>
          {options.map((option) => (
            <CheckboxRow
              key={option.value}
              title={option.title}
              subtitle={option.description}
              isChecked={selectedIds.includes(option.value)}
              onChange={() => onChange(toggleId(selectedIds, option.value))}
            />
          ))}
        </View>
      ) : (
        <OptionCards
          isLabelHidden
          label={title}
          options={options}
          value={selectedIds[0]}
          onChange={onChange}
        />
      )}
    </BottomSheet>
  );
};

export default CycleSheet;
