import { useTranslation } from '../../../translations';
import ListRow from '../listRow';
import { describeFacility } from './facilityText';

const FacilityRow = ({ facility, showsStatus = false, ...rowProps }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      type={facility.role}
      title={facility.name}
      subtitle={describeFacility(facility, t)}
      status={showsStatus ? facility.status : undefined}
      hasChevron={!showsStatus}
      {...rowProps}
    />
  );
};

export default FacilityRow;
