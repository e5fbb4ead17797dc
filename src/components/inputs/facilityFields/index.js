import { FACILITY_CODE_LENGTH, FACILITY_FIELDS } from '../../../domain/facilityForm';
import { useTranslation } from '../../../translations';
import FormField from '../../forms/formField';
import { ASCII_KEYBOARD } from '../asciiKeyboard';
import DistrictField from './DistrictField';
import PositionField from './PositionField';

/** The fields that registering and editing a facility share. Render it inside a FormScreen. */
const FacilityFields = ({ facilityRole, hasCodeField = false, gps }) => {
  const { t } = useTranslation();
  if (facilityRole === 'agency') {
    return <FormField field={FACILITY_FIELDS.name} label={t('access.facility.agencyName')} />;
  }

  const isFarm = facilityRole === 'farm';
  return (
    <>
      <FormField
        field={FACILITY_FIELDS.name}
        label={t('access.facility.name')}
        hint={t('access.facility.nameHint')}
      />
      {hasCodeField && (
        <FormField
          field={FACILITY_FIELDS.code}
          label={t('access.facility.code')}
          hint={t('access.facility.codeHint', FACILITY_CODE_LENGTH)}
          keyboardType={ASCII_KEYBOARD}
        />
      )}
      <DistrictField />
      <FormField
        field={FACILITY_FIELDS.addressText}
        label={t('access.facility.address')}
        placeholder={t('access.facility.addressPlaceholder')}
        autoComplete='street-address'
      />
      <PositionField
        title={t('access.facility.position')}
        gps={gps}
        notice={isFarm ? t('access.facility.farmPrivacy') : t('access.facility.businessPrivacy')}
      />
    </>
  );
};

export default FacilityFields;
