import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import QueryState from '../../../components/states/queryState';
import useHandover from '../../../hooks/useHandover';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import DecisionForm from './DecisionForm';
import HandoverReceipt from './HandoverReceipt';

const HandoverDetail = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { facility } = useSession();
  const query = useHandover(route.params.handoverId);
  const handover = query.data;

  if (!handover) {
    const header = <PlainHeader title={t('common.kinds.handover')} onBack={navigation.goBack} />;
    return (
      <Screen header={header} isPadded={false}>
        <QueryState query={query} skeleton='detail' />
      </Screen>
    );
  }
  const awaitsDecision = handover.status === 'sent' && handover.toFacilityId === facility.id;
  const Content = awaitsDecision ? DecisionForm : HandoverReceipt;
  return <Content key={handover.id} query={query} facility={facility} />;
};

export default HandoverDetail;
