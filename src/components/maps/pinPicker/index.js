import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { View } from 'react-native';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Button from '../../buttons/button';
import NoticeBanner from '../../cards/noticeBanner';
import FieldMessage from '../../inputs/fieldMessage';
import { DEFAULT_CENTER } from '../mapCanvas/camera';
import CoordinateFields from './CoordinateFields';
import { roundPosition } from './coordinates';
import CrosshairMap from './CrosshairMap';
import { createStyles } from './styles';

/**
 * A form field for a position, set by dragging the map, by `gps` (from useGps) or by typing.
 * `onChange` receives null while the typed coordinates are incomplete or invalid.
 */
const PinPicker = ({ value, onChange, gps, error, fallbackCenter }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isDenied = gps.status === 'denied';

  const handleLocate = async () => {
    const position = await gps.locate();
    if (position) onChange(roundPosition(position));
  };

  return (
    <View style={styles.container}>
      <View>
        <CrosshairMap
          center={value ?? fallbackCenter ?? DEFAULT_CENTER}
          hasPin={Boolean(value)}
          onMove={onChange}
        />
        <FieldMessage hint={t('map.pinHint')} error={error} />
      </View>
      <Button
        variant='secondary'
        icon={isDenied ? LocateOff : LocateFixed}
        label={t('map.useGps')}
        isBusy={gps.status === 'locating'}
        isDisabled={isDenied}
        onPress={handleLocate}
      />
      {isDenied && (
        <NoticeBanner
          tone='info'
          message={t('map.gpsDenied')}
          actionLabel={t('common.actions.openSettings')}
          onAction={gps.openSettings}
        />
      )}
      {gps.status === 'unavailable' && (
        <NoticeBanner tone='warning' message={t('map.gpsUnavailable')} />
      )}
      <CoordinateFields value={value} onChange={onChange} />
    </View>
  );
};

export default PinPicker;
