import SearchX from 'lucide-react-native/icons/search-x';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { View } from 'react-native';
import IconButton from '../../../components/buttons/iconButton';
import SearchField from '../../../components/inputs/searchField';
import ListRow from '../../../components/lists/listRow';
import PagedList from '../../../components/lists/pagedList';
import BottomSheet from '../../../components/modals/bottomSheet';
import EmptyState from '../../../components/states/emptyState';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { filterDistricts } from './controller';
import { createStyles } from './styles';

const DistrictFilter = ({ onChange }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [text, setText] = useState('');

  const closeSheet = () => {
    setIsSheetVisible(false);
    setText('');
  };

  const selectDistrict = (district) => {
    closeSheet();
    onChange(district);
  };

  return (
    <>
      <IconButton
        isFilled
        icon={SlidersHorizontal}
        label={t('search.districtFilter')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        onClose={closeSheet}
        title={t('map.district')}
        isScrollable={false}
        isPadded={false}
      >
        <SearchField
          isOutlined
          placeholder={t('search.districtPlaceholder')}
          value={text}
          onChangeText={setText}
          style={styles.districtSearch}
        />
        <View style={styles.districtList}>
          <PagedList
            items={filterDistricts(text)}
            renderItem={({ name, province }) => (
              <ListRow title={name} detail={province} onPress={() => selectDistrict(name)} />
            )}
            empty={<EmptyState icon={SearchX} title={t('search.noDistrict')} />}
          />
        </View>
      </BottomSheet>
    </>
  );
};

export default DistrictFilter;
