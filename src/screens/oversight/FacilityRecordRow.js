import { View } from 'react-native';

import StatusBadge from '../../components/badges/statusBadge';
import ListRow from '../../components/lists/listRow';
import { describeRecord, getRecordStatus } from '../../components/lists/recordRow/recordText';
import AppText from '../../components/text/appText';
import { RECORD_KINDS } from '../../domain/recordKinds';
import useOpenRecord from '../../hooks/useOpenRecord';
import { useStyles } from '../../themes';
import { useTranslation } from '../../translations';
import { formatTraceCode, joinDetails } from '../../utils/text';
import { createStyles } from './styles';

/** A record whose `subtitle` names its author or holder. Long names get the row's full width. */
const FacilityRecordRow = ({ record, subtitle, details = [] }) => {
  const translation = useTranslation();
  const styles = useStyles(createStyles);
  const openRecord = useOpenRecord();
  const { kind, code, pondName } = record;
  // Without `availableQty` and `counterpart`, the value is the whole quantity, not a remainder.
  const { title, value } = describeRecord(
    { ...record, availableQty: null, counterpart: null },
    translation,
  );
  const reference = { product_lot: code && formatTraceCode(code), trip: code }[kind] ?? pondName;
  const caption = joinDetails(reference, ...details);

  return (
    <ListRow
      type={kind}
      tone={RECORD_KINDS[kind].role}
      title={title}
      subtitle={subtitle}
      onPress={() => openRecord(record)}
    >
      {Boolean(caption) && (
        <AppText variant='caption' color='textSecondary'>
          {caption}
        </AppText>
      )}
      <View style={styles.statusLine}>
        <AppText variant='rowTitle'>{value}</AppText>
        <StatusBadge status={getRecordStatus(record)} />
      </View>
    </ListRow>
  );
};

export default FacilityRecordRow;
