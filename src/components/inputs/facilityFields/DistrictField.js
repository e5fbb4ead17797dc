import { View } from 'react-native';

import { FACILITY_FIELDS } from '../../../domain/facilityForm';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import useFormField from '../../forms/useFormField';
import DistrictPicker from '../districtPicker';
import { createStyles } from './styles';

const DistrictField = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { containerRef, value, setValue, errorText } = useFormField(FACILITY_FIELDS.district);
  const error = errorText && (value ? errorText : t('access.facility.districtRequired'));
  return (
    <View ref={containerRef} collapsable={false} style={styles.district}>
      <DistrictPicker value={value} onChange={setValue} error={error} />
    </View>
  );
};

export default DistrictField;
