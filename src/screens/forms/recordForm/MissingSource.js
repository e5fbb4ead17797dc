import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';

import EmptyState from '../../../components/states/emptyState';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';

const NEXT_STEPS = {
  ponds: { icon: Plus, route: ['PondForm', {}] },
  seedBalances: { icon: Inbox, route: ['HandoverInbox', {}] },
  cycles: { icon: Plus, route: ['RecordForm', { kind: 'farm_cycle' }] },
  lots: { icon: Inbox, route: ['HandoverInbox', {}] },
};

const MissingSource = ({ source }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { facility } = useSession();
  const { icon, route } = NEXT_STEPS[source];
  if (facility.status === 'pending' && source !== 'ponds') {
    return (
      <EmptyState
        icon={Clock}
        tone='warning'
        title={t('errors.facility_not_approved')}
        message={t('forms.missing.approval')}
        actionLabel={t('common.actions.done')}
        onAction={navigation.goBack}
      />
    );
  }
  return (
    <EmptyState
      title={t(`forms.missing.${source}.title`)}
      message={t(`forms.missing.${source}.message`)}
      actionLabel={t(`forms.missing.${source}.action`)}
      actionIcon={icon}
      onAction={() => navigation.push(...route)}
    />
  );
};

export default MissingSource;
