import { memo } from 'react';

import { useTranslation } from '../../../translations';
import ListRow from '../listRow';
import { describeRecord, getRecordStatus } from './recordText';

/** A row of GET /records or a local record. `onPress` gets the record; `rowProps` override texts. */
const RecordRow = ({ record, onPress, ...rowProps }) => {
  const translation = useTranslation();
  return (
    <ListRow
      type={record.kind}
      {...describeRecord(record, translation)}
      status={getRecordStatus(record)}
      onPress={() => onPress(record)}
      {...rowProps}
    />
  );
};

export default memo(RecordRow);
