import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarArrowDown from 'lucide-react-native/icons/calendar-arrow-down';
import CalendarArrowUp from 'lucide-react-native/icons/calendar-arrow-up';
import { useState } from 'react';
import { View } from 'react-native';

import IconButton from '../../../components/buttons/iconButton';
import FilterChips from '../../../components/inputs/filterChips';
import SearchField from '../../../components/inputs/searchField';
import ActionMenuSheet from '../../../components/modals/actionMenuSheet';
import { getKindsForRole } from '../../../domain/recordKinds';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { listStatusFilters, SORT_ORDERS } from './controller';
import { createStyles } from './styles';

const SORT_ICONS = { newest: CalendarArrowDown, oldest: CalendarArrowUp };

const Filters = ({ facility, filters, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const statusOptions = listStatusFilters(facility.role).map((status) => ({
    value: status,
    label: t(`common.statuses.${status}`),
  }));
  const sortActions = SORT_ORDERS.map((sort) => ({
    label: t(`records.list.sortOrders.${sort}`),
    icon: SORT_ICONS[sort],
    isSelected: sort === filters.sort,
    onPress: () => onChange({ sort }),
  }));
  // A hatchery receives nothing, so its list holds a single kind.
  const kinds = facility.role === 'hatchery' ? [] : getKindsForRole(facility.role);
  const kindActions = kinds.map((kind) => ({
    label: t(`records.list.kindFilters.${kind}`),
    type: kind,
    isSelected: kind === filters.kind,
    onPress: () => onChange({ kind: kind === filters.kind ? null : kind }),
  }));

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          value={filters.q}
          onChangeText={(q) => onChange({ q })}
          placeholder={t('records.list.search')}
          style={styles.searchField}
        />
        <IconButton
          isFilled
          icon={ArrowDownUp}
          label={t('records.list.sortAndFilter')}
          onPress={() => setIsSheetVisible(true)}
        />
      </View>
      <FilterChips
        label={t('records.list.status')}
        options={[{ value: null, label: t('common.all') }, ...statusOptions]}
        value={filters.status}
        onChange={(status) => onChange({ status })}
      />
      <ActionMenuSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('records.list.sortAndFilter')}
        actions={[...sortActions, ...kindActions]}
      />
    </>
  );
};

export default Filters;
