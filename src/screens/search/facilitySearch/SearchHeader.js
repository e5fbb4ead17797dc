import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import HeaderBand from '../../../components/headers/headerBand';
import Chip from '../../../components/inputs/chip';
import FilterChips from '../../../components/inputs/filterChips';
import SearchField from '../../../components/inputs/searchField';
import SegmentedControl from '../../../components/inputs/segmentedControl';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { ROLES, STATUSES } from './controller';
import DistrictFilter from './DistrictFilter';
import { createStyles } from './styles';

const SearchHeader = (props) => {
  const { text, filters, view, showsStatus, onTextChange, onFiltersChange, onViewChange } = props;
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  const bindFilter = (name) => ({
    value: filters[name],
    onChange: (value) => onFiltersChange({ ...filters, [name]: value }),
  });

  const { value: district, onChange: setDistrict } = bindFilter('district');

  const viewSwitch = (
    <View style={styles.viewSwitch}>
      <SegmentedControl
        label={t('search.view')}
        value={view}
        onChange={onViewChange}
        options={[
          { value: 'list', label: t('search.list'), icon: List },
          { value: 'map', label: t('map.label'), icon: MapIcon },
        ]}
      />
    </View>
  );

  return (
    <HeaderBand title={t('search.title')} right={viewSwitch} hasWave={false}>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t('search.placeholder')}
          value={text}
          onChangeText={onTextChange}
          style={styles.searchField}
        />
        <DistrictFilter onChange={setDistrict} />
      </View>
      <View>
        <FilterChips
          {...bindFilter('role')}
          label={t('search.role')}
          options={[
            { value: '', label: t('common.all') },
            ...ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) })),
          ]}
        />
        {showsStatus && (
          <FilterChips
            {...bindFilter('status')}
            label={t('search.status')}
            options={[
              { value: '', label: t('search.anyStatus') },
              ...STATUSES.map((value) => ({ value, label: t(`common.statuses.${value}`) })),
            ]}
          />
        )}
        {district !== '' && (
          <View style={styles.activeFilter}>
            <Chip
              isSelected
              icon={X}
              label={district}
              aria-label={t('search.removeDistrict', { district })}
              onPress={() => setDistrict('')}
            />
          </View>
        )}
      </View>
    </HeaderBand>
  );
};

export default SearchHeader;
