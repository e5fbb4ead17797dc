import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { useListFacilityPinsQuery } from '../../../api/facilities';
import FacilityRow from '../../../components/lists/facilityRow';
import SiteMap from '../../../components/maps/siteMap';
import QueryState from '../../../components/states/queryState';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { dropStaleResults } from './controller';
import { createStyles } from './styles';

const FacilityMap = ({ params, showsStatus, empty, onOpen }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const query = dropStaleResults(useListFacilityPinsQuery(params));
  const [selectedId, setSelectedId] = useState(null);
  const selectedPin = useMemo(
    () => query.data?.find(({ id }) => id === selectedId),
    [query.data, selectedId],
  );

  return (
    <QueryState
      query={query}
      skeleton='detail'
      isEmpty={query.data?.length === 0}
      empty={<ScrollView keyboardShouldPersistTaps='handled'>{empty}</ScrollView>}
    >
      {(pins) => (
        <View style={styles.map}>
          <SiteMap
            isFullScreen
            pins={pins}
            selectedId={selectedId}
            onSelect={({ id }) => setSelectedId(id)}
          />
          <View style={styles.mapFooter}>
            {selectedPin ? (
              <View style={styles.selectedCard}>
                <FacilityRow
                  variant='card'
                  facility={selectedPin}
                  showsStatus={showsStatus}
                  onPress={() => onOpen(selectedPin)}
                />
              </View>
            ) : (
              <View style={styles.matchCount}>
                <AppText variant='label'>{t('search.matchCount', { count: pins.length })}</AppText>
              </View>
            )}
          </View>
        </View>
      )}
    </QueryState>
  );
};

export default FacilityMap;
