import { useState } from 'react';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import FacilityRow from '../../lists/facilityRow';
import BottomSheet from '../../modals/bottomSheet';
import useMapSize from '../mapCanvas/useMapSize';
import ClusteredMap from './ClusteredMap';
import { createStyles } from './styles';

/**
 * Shows `pins` ({ id, name, role, lat, lng }) and refits whenever that array changes. `links` are
 * pairs of pin ids to join with route lines. Pins that no zoom separates are listed in a sheet.
 */
const SiteMap = ({ pins, links, selectedId, onSelect, isFullScreen = false, style }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const [size, handleLayout] = useMapSize();
  const [coincidentPins, setCoincidentPins] = useState([]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const showCoincidentPins = (clusterPins) => {
    setCoincidentPins(clusterPins);
    setIsSheetVisible(true);
  };

  const selectFromSheet = (pin) => {
    setIsSheetVisible(false);
    onSelect?.(pin);
  };

  return (
    <View
      role='group'
      aria-label={t('map.label')}
      onLayout={handleLayout}
      style={[styles.frame, isFullScreen ? styles.fullScreen : styles.embedded, style]}
    >
      {size && (
        <ClusteredMap
          pins={pins}
          links={links}
          size={size}
          isFullScreen={isFullScreen}
          selectedId={selectedId}
          onSelect={onSelect}
          onSelectMany={showCoincidentPins}
        />
      )}
      <BottomSheet
        isPadded={false}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('map.sharedPin', { count: coincidentPins.length })}
      >
        {coincidentPins.map((pin) => (
          <FacilityRow key={pin.id} facility={pin} onPress={() => selectFromSheet(pin)} />
        ))}
      </BottomSheet>
    </View>
  );
};

export default SiteMap;
