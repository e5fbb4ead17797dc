import { View } from 'react-native';

import { FACILITY_FIELDS } from '../../../domain/facilityForm';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import useFormField from '../../forms/useFormField';
import SectionHeader from '../../lists/sectionHeader';
import PinPicker from '../../maps/pinPicker';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const PositionField = ({ title, notice, gps, fallbackCenter }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { containerRef, value, setValue, errorText } = useFormField(FACILITY_FIELDS.position);
  return (
    <View ref={containerRef} collapsable={false} style={styles.position}>
      <SectionHeader variant='flush' title={title} />
      <AppText color='textSecondary'>{notice}</AppText>
      <PinPicker
        value={value}
        onChange={setValue}
        gps={gps}
        fallbackCenter={fallbackCenter}
        error={errorText && t('map.pinRequired')}
      />
    </View>
  );
};

export default PositionField;
