import Ticket from 'lucide-react-native/icons/ticket';

import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import { formatInviteCode } from '../../../utils/text';

const InviteList = ({ invites, onOpen }) => {
  const { t, locale } = useTranslation();
  return (
    <>
      <SectionHeader title={t('profile.invite.listTitle')} />
      {invites.map((invite) => (
        <ListRow
          key={invite.code}
          icon={Ticket}
          tone='warning'
          title={formatInviteCode(invite.code)}
          subtitle={t('profile.invite.validUntil', { date: formatDate(invite.expiresAt, locale) })}
          hasChevron
          onPress={() => onOpen(invite)}
        />
      ))}
    </>
  );
};

export default InviteList;
