import { useState } from 'react';
import { useFormContext } from 'react-hook-form';

import RecordSummary from '../../../components/cards/recordSummary';
import { getLotTitle } from '../../../components/forms/lotsField/lotText';
import KeyValueRow from '../../../components/lists/keyValueRow';
import { getFormFields, toApiFields, validateRecord } from '../../../domain/recordValues';
import { listSources } from '../../../domain/sources';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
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
    </>
  );
};

export default Review;
