import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';

import EmptyState from '../../../components/states/emptyState';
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
  const { icon, route } = NEXT_STEPS[source];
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
