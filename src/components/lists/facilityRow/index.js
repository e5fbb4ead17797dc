import { useTranslation } from '../../../translations';
import { joinDetails } from '../../../utils/text';
import ListRow from '../listRow';

const FacilityRow = ({ facility, showStatus = false, ...rowProps }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      type={facility.role}
      title={facility.name}
      subtitle={joinDetails(t(`common.roles.${facility.role}`), facility.district)}
      status={showStatus ? facility.status : undefined}
      hasChevron={!showStatus}
      {...rowProps}
    />
  );
};

export default FacilityRow;
