import { useState } from 'react';
import { View } from 'react-native';

import { getDefaultCycleValue, listPondCycles, listStockedPonds } from '../../../domain/sources';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import LinkButton from '../../buttons/linkButton';
import FieldMessage from '../../inputs/fieldMessage';
import AppText from '../../text/appText';
import PondChips from '../pondChips';
import useFormField from '../useFormField';
import CycleSheet from './CycleSheet';
import { createStyles } from './styles';

/** A farmer picks a pond; its likely stockings are selected with it and can be changed. */
const CycleField = ({ field, sources: cycles }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  const { value, setValue, errorText, containerRef } = useFormField(field);
  const selectedCycles = cycles.filter(({ id }) => [value].flat().includes(id));
  const [pondId, setPondId] = useState(selectedCycles[0]?.pondId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const pondCycles = listPondCycles(cycles, pondId);

  const selectPond = (id) => {
    setPondId(id);
    setValue(getDefaultCycleValue(field, cycles, id));
  };

  return (
    <View ref={containerRef} collapsable={false}>
      <PondChips
        ponds={listStockedPonds(cycles)}
        selectedId={pondId}
        hasError={errorText}
        onSelect={selectPond}
      />
      {pondCycles.length > 0 && (
        <View style={styles.selection}>
          <AppText color='textSecondary' style={styles.selectionText}>
            {selectedCycles.length === 1
              ? t('forms.cycles.stockedOn', {
                  date: formatDate(selectedCycles[0].stockedOn, locale),
                })
              : t('forms.cycles.selectedCount', { count: selectedCycles.length })}
          </AppText>
          {(pondCycles.length > 1 || Boolean(errorText)) && (
            <LinkButton
              label={t('forms.cycles.change')}
              onPress={() => setIsSheetOpen(true)}
              style={styles.change}
            />
          )}
        </View>
      )}
      <FieldMessage error={errorText} />
      <CycleSheet
        isVisible={isSheetOpen}
        isMultiple={field.isMultiple}
        cycles={pondCycles}
        selectedIds={selectedCycles.map(({ id }) => id)}
        onChange={setValue}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
};

export default CycleField;
