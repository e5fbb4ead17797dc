import Screen from '../../../components/layout/screen';
import useSession from '../../../hooks/useSession';
import HomeHeader from '../../common/homeHeader';
import AgencyStatus from '../AgencyStatus';
import InspectorHome from './InspectorHome';

const AgencyHome = () => {
  const { facility, isInspector, refetch } = useSession();
  if (isInspector) return <InspectorHome agency={facility} />;
  return (
    <Screen
      header={<HomeHeader facility={facility} countNames={[]} />}
      isHeaderScrollable
      isPadded={false}
      onRefresh={refetch}
    >
      <AgencyStatus agency={facility} />
    </Screen>
  );
};

export default AgencyHome;
