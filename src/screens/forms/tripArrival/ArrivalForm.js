import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import SubmitButton from '../../../components/buttons/submitButton';
import SummaryCard from '../../../components/cards/summaryCard';
import FieldList from '../../../components/forms/fieldList';
import FormScreen from '../../../components/forms/formScreen';
import PlainHeader from '../../../components/headers/plainHeader';
import CheckboxRow from '../../../components/inputs/checkboxRow';
import KeyValueRow from '../../../components/lists/keyValueRow';
import DiscardGuard from '../../../components/modals/discardGuard';
import { showToast } from '../../../components/modals/toast';
import { ARRIVAL_FIELDS } from '../../../domain/recordKinds';
import { checkArrival } from '../../../domain/recordRules';
import { createResolver } from '../../../domain/validation';
import useDevice from '../../../hooks/useDevice';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useOutbox from '../../../hooks/useOutbox';
import useRecords from '../../../hooks/useRecords';
import { useTranslation } from '../../../translations';
import { getCurrentTime } from '../../../utils/clock';
import { formatRelativeDateTime, toMinuteInstant } from '../../../utils/dates';
import SealNotice from '../SealNotice';
import { listSiblingTrips, OPEN_TRIP_FILTERS } from './controller';

const ArrivalForm = ({ trip }) => {
  const { t, locale } = useTranslation();
  const navigation = useNavigation();
  const { DatePicker } = useDevice();
  const { recordArrival } = useOutbox();
  const { data: openTrips = [] } = useRecords(OPEN_TRIP_FILTERS);
  const siblingTrips = listSiblingTrips(trip, openTrips);
  const [includesSiblings, setIncludesSiblings] = useState(true);
  const [openedAt] = useState(() => toMinuteInstant(getCurrentTime()));
  const form = useForm({
    defaultValues: { arriveAt: openedAt, tempC: trip.tempC ?? '' },
    resolver: createResolver(ARRIVAL_FIELDS, (values) => checkArrival({ ...trip, ...values })),
  });

  const { submitForm, isBusy, errorText } = useFormSubmit(form, async (values) => {
    for (const { id } of includesSiblings ? [trip, ...siblingTrips] : [trip]) {
      await recordArrival({ recordId: id, ...values });
    }
    showToast(t('forms.arrival.saved'));
    navigation.goBack();
  });

  const footer = (
    <SubmitButton
      icon={Lock}
      label={t('forms.arrival.confirm')}
      isBusy={isBusy}
      error={errorText}
      onPress={submitForm}
    />
  );

  return (
    <FormScreen
      form={form}
      header={<PlainHeader isModal title={t('forms.arrival.title')} onBack={navigation.goBack} />}
      footer={footer}
    >
      <SummaryCard type='trip' tone='transport' title={trip.vehiclePlate} subtitle={trip.code}>
        <KeyValueRow
          label={t('fields.labels.departAt')}
          value={formatRelativeDateTime(trip.departAt, locale)}
        />
      </SummaryCard>
      <FieldList fields={ARRIVAL_FIELDS} DatePicker={DatePicker} />
      {siblingTrips.length > 0 && (
        <CheckboxRow
          title={t('forms.arrival.includeSiblings', { count: siblingTrips.length })}
          subtitle={t('forms.arrival.siblingHint')}
          isChecked={includesSiblings}
          onChange={setIncludesSiblings}
        />
      )}
      <SealNotice />
      <DiscardGuard isActive={form.formState.isDirty && !isBusy} />
    </FormScreen>
  );
};

export default ArrivalForm;
