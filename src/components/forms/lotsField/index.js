import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '../../../translations';
import PickerField from '../../inputs/pickerField';
import useFormField from '../useFormField';
import InputWeights from './InputWeights';
import LotSheet from './LotSheet';
import { getLotTitle } from './lotText';

/** Selects held lots. For `inputs`, each selected lot starts with its whole available weight. */
const LotsField = ({ field, label, sources: lots }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { value: lotIds, setValue, validate, errorText, containerRef } = useFormField(field);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasWeights = field.type === 'inputs';
  const selectedLots = lots.filter(({ id }) => lotIds.includes(id));

  const selectLots = (ids) => {
    const addedLots = lots.filter(({ id }) => ids.includes(id) && !lotIds.includes(id));
    if (hasWeights) {
      form.setValue('inputWeights', {
        ...form.getValues('inputWeights'),
        ...Object.fromEntries(addedLots.map(({ id, availableKg }) => [id, availableKg])),
      });
    }
    setValue(ids);
  };

  // Closing also drops the selected lots that the facility no longer holds.
  const closeSheet = () => {
    setIsSheetOpen(false);
    setValue(selectedLots.map(({ id }) => id));
    if (selectedLots.length > 0) validate();
  };

  const getSelectionText = () => {
    if (selectedLots.length === 0) return '';
    if (selectedLots.length === 1) return getLotTitle(selectedLots[0], t);
    return t('forms.lots.count', { count: selectedLots.length });
  };

  return (
    <>
      <View ref={containerRef} collapsable={false}>
        <PickerField
          isRequired
          label={label ?? (hasWeights ? t('forms.lots.inputsLabel') : t('forms.lots.tripLabel'))}
          value={getSelectionText()}
          placeholder={t('forms.lots.choose')}
          hint={t('forms.lots.heldCount', { count: lots.length })}
          error={errorText}
          onPress={() => setIsSheetOpen(true)}
        />
        <LotSheet
          isVisible={isSheetOpen}
          lots={lots}
          selectedLots={selectedLots}
          isSingleSpecies={hasWeights}
          onChange={selectLots}
          onClose={closeSheet}
        />
      </View>
      {hasWeights && !isSheetOpen && <InputWeights lots={selectedLots} />}
    </>
  );
};

export default LotsField;
