import { useTranslation } from '../../../translations';
import Badge from '../badge';
import { STATUS_APPEARANCES } from './appearances';

const StatusBadge = ({ status }) => {
  const { t } = useTranslation();
  return <Badge label={t(`common.statuses.${status}`)} {...STATUS_APPEARANCES[status]} />;
};

export default StatusBadge;
