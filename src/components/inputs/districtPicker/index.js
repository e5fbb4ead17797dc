import { useState } from 'react';
import { findProvince, PROVINCES } from '../../../domain/districts';
import { useTranslation } from '../../../translations';
import SelectField from '../selectField';

const toOption = (name) => ({ value: name, label: name });

const PROVINCE_OPTIONS = PROVINCES.map(({ name }) => toOption(name));

/** Two fields, province and district. `value` is the district's plain name, or ''. */
const DistrictPicker = ({ value, onChange, error }) => {
  const { t } = useTranslation();
  const [selectedProvince, setSelectedProvince] = useState(PROVINCES[0]);
  const province = selectedProvince.districts.includes(value)
    ? selectedProvince
    : (findProvince(value) ?? selectedProvince);

  const handleProvinceChange = (provinceName) => {
    if (!provinceName || provinceName === province.name) return;
    setSelectedProvince(PROVINCES.find(({ name }) => name === provinceName));
    onChange('');
  };

  return (
    <>
      <SelectField
        label={t('map.province')}
        isRequired
        options={PROVINCE_OPTIONS}
        value={province.name}
        onChange={handleProvinceChange}
      />
      <SelectField
        label={t('map.district')}
        isRequired
        options={province.districts.map(toOption)}
        value={value}
        onChange={(district) => onChange(district ?? '')}
        hint={t('map.districtHint')}
        error={error}
      />
    </>
  );
};

export default DistrictPicker;
