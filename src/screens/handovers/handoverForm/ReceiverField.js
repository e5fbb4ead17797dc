import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import LinkButton from '../../../components/buttons/linkButton';
import useFormField from '../../../components/forms/useFormField';
import OptionCards from '../../../components/inputs/optionCards';
import PickerField from '../../../components/inputs/pickerField';
import { describeFacility } from '../../../components/lists/facilityRow/facilityText';
import { useTranslation } from '../../../translations';
import { RECEIVER_FIELD } from './controller';
import ReceiverSearch from './ReceiverSearch';

const MAX_OPTION_COUNT = 3;

/** Offers the most recent `partners`, and a search among the facilities that have one of `roles`. */
const ReceiverField = ({ partners, roles }) => {
  const { t } = useTranslation();
  const { value: receiver, setValue, errorText, containerRef } = useFormField(RECEIVER_FIELD);
  const [isSearching, setIsSearching] = useState(false);

  const recentPartners = partners.slice(0, MAX_OPTION_COUNT);
  const isFromSearch = receiver && !recentPartners.some(({ id }) => id === receiver.id);
  const facilities = isFromSearch ? [receiver, ...recentPartners] : recentPartners;
  const options = facilities.map((facility) => ({
    value: facility.id,
    type: facility.role,
    title: facility.name,
    description: describeFacility(facility, t),
  }));

  const selectReceiver = (facility) => {
    setValue(facility);
    setIsSearching(false);
  };

  return (
    <View ref={containerRef} collapsable={false}>
      {options.length > 0 ? (
        <>
          <OptionCards
            label={t('handovers.receiver')}
            options={options}
            value={receiver?.id}
            onChange={(facilityId) => setValue(facilities.find(({ id }) => id === facilityId))}
            error={errorText}
          />
          <LinkButton
            icon={Search}
            label={t('handovers.form.findAnother')}
            onPress={() => setIsSearching(true)}
          />
        </>
      ) : (
        <PickerField
          isRequired
          icon={Search}
          label={t('handovers.receiver')}
          placeholder={t('handovers.form.findReceiver')}
          error={errorText}
          onPress={() => setIsSearching(true)}
        />
      )}
      <ReceiverSearch
        partners={partners}
        roles={roles}
        isVisible={isSearching}
        onSelect={selectReceiver}
        onClose={() => setIsSearching(false)}
      />
    </View>
  );
};

export default ReceiverField;
