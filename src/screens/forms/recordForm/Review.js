import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import RecordSummary from '../../../components/cards/recordSummary';
import { getLotTitle } from '../../../components/forms/lotsField/lotText';
import KeyValueRow from '../../../components/lists/keyValueRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import { getFormFields, toApiFields, validateRecord } from '../../../domain/recordValues';
import { listSources } from '../../../domain/sources';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatKg } from '../../../utils/numbers';
import SealNotice from '../SealNotice';

const createReview = (kind, formValues, stock) => {
  const fields = toApiFields(kind, validateRecord(kind, formValues, stock).values);
  const link = getFormFields(kind).findLast(({ source }) => source);
  const sources = listSources(kind, stock).filter(({ id }) =>
    [formValues[link.name]].flat().includes(id),
  );
  const pond = stock.ponds.find(({ id }) => id === fields.pondId);
  const record = {
    species: kind === 'trip' ? undefined : sources[0]?.species,
    pondName: link?.source === 'cycles' ? sources[0]?.pondName : pond?.name,
    ...fields,
    kind,
    photos: formValues.photos,
  };
  return { record, link, sources };
};

/** What Commit will seal. */
const Review = ({ kind, stock, onEdit }) => {
  const { t, locale } = useTranslation();
  const { getValues } = useFormContext();
  // The commit uses up `stock` while the review is still on the screen.
  const [{ record, link, sources }] = useState(() => createReview(kind, getValues(), stock));

  const getSourceName = (source) => {
    if (link.source === 'cycles') return formatDate(source.stockedOn, locale);
    return link.source === 'lots' ? getLotTitle(source, t) : source.batchCode;
  };

  return (
    <>
      <RecordSummary record={record} onEdit={onEdit}>
        {link?.type === 'link' && (
          <KeyValueRow
            label={t(`forms.review.sources.${link.source}`, { count: sources.length })}
            value={sources.map(getSourceName).join('\n')}
          />
        )}
      </RecordSummary>
      <SealNotice />
      {record.inputs && (
        <View>
          <SectionHeader variant='flush' title={t('forms.lots.inputsLabel')} />
          {sources.map((lot) => (
            <KeyValueRow
              key={lot.id}
              label={getLotTitle(lot, t)}
              value={formatKg(record.inputs.find(({ lotId }) => lotId === lot.id).weightKg, locale)}
            />
          ))}
        </View>
      )}
    </>
  );
};

export default Review;
