import { FlatList, View } from 'react-native';

import { formatFieldValue } from '../../../domain/fieldFormat';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatShortDate } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import { joinDetails } from '../../../utils/text';
import { toggleId } from '../../../utils/values';
import Button from '../../buttons/button';
import CheckboxRow from '../../inputs/checkboxRow';
import KeyValueRow from '../../lists/keyValueRow';
import BottomSheet from '../../modals/bottomSheet';
import { getLotTitle } from './lotText';
import { createStyles } from './styles';

/** With `isSingleSpecies`, the first selected lot decides which other lots can join it. */
const LotSheet = ({ isVisible, lots, selectedLots, isSingleSpecies, onChange, onClose }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const styles = useStyles(createStyles);
  const selectedIds = selectedLots.map(({ id }) => id);
  const species = (selectedLots[0] ?? lots[0])?.species;
  const isCompatible = (lot) => !isSingleSpecies || lot.species === species;
  const compatibleIds = lots.filter(isCompatible).map(({ id }) => id);
  const getSpeciesText = (value) =>
    compatibleIds.length < lots.length && t(`common.species.${value}`);

  const renderLot = ({ item: lot }) => {
    const isChecked = selectedIds.includes(lot.id);
    return (
      <CheckboxRow
        title={getLotTitle(lot, t)}
        subtitle={joinDetails(lot.facilityName, getSpeciesText(lot.species))}
        value={formatKg(lot.availableKg, locale)}
        detail={lot.harvestedOn && formatShortDate(lot.harvestedOn, locale)}
        isChecked={isChecked}
        isDisabled={!isChecked && selectedIds.length > 0 && !isCompatible(lot)}
        onChange={() => onChange(toggleId(selectedIds, lot.id))}
      />
    );
  };

  const selectedWeights = selectedLots.map(({ availableKg }) => ({ weightKg: availableKg }));
  const footer = (
    <>
      <KeyValueRow
        label={t('forms.lots.selected')}
        value={formatFieldValue('inputs', selectedWeights, translation)}
      />
      <Button label={t('common.actions.done')} onPress={onClose} />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      isScrollable={false}
      isPadded={false}
      title={t('forms.lots.choose')}
      footer={footer}
      onClose={onClose}
    >
      {compatibleIds.length > 1 && (
        <View style={styles.gutter}>
          <CheckboxRow
            title={t('forms.lots.selectAll', { total: compatibleIds.length })}
            subtitle={getSpeciesText(species)}
            isChecked={compatibleIds.every((id) => selectedIds.includes(id))}
            onChange={(isChecked) => onChange(isChecked ? compatibleIds : [])}
          />
        </View>
      )}
      <FlatList
        data={lots}
        renderItem={renderLot}
        style={styles.list}
        contentContainerStyle={styles.gutter}
      />
    </BottomSheet>
  );
};

export default LotSheet;
