import DoorOpen from 'lucide-react-native/icons/door-open';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useRemoveMemberMutation } from '../../../api/members';
import { useDeleteAccountMutation } from '../../../api/profile';
import NoticeBanner from '../../../components/cards/noticeBanner';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import useAuth from '../../../hooks/useAuth';
import useSession from '../../../hooks/useSession';
import useSyncStatus from '../../../hooks/useSyncStatus';
import { useTranslation } from '../../../translations';
import ActionConfirmation from '../../common/ActionConfirmation';

/** A row that confirms `action` and warns about unsent work. Its texts are under `textScope`. */
const AccountAction = ({ textScope, icon, tone, action, children }) => {
  const { t } = useTranslation();
  const { waitingCount, refusedCount, draftCount } = useSyncStatus();
  const [isOpen, setIsOpen] = useState(false);
  const unsentCount = waitingCount + refusedCount + draftCount;
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        titleColor={tone}
        title={t(`${textScope}.action`)}
        onPress={() => setIsOpen(true)}
      />
      <ActionConfirmation
        isVisible={isOpen}
        title={t(`${textScope}.title`)}
        message={t(`${textScope}.message`)}
        confirmLabel={t(`${textScope}.confirm`)}
        action={action}
        onClose={() => setIsOpen(false)}
      >
        {unsentCount > 0 && (
          <NoticeBanner
            tone='warning'
            title={t('profile.unsentWork', { count: unsentCount })}
            message={t(`${textScope}.unsentWarning`)}
          />
        )}
        {children}
      </ActionConfirmation>
    </>
  );
};

const AccountSection = () => {
  const { t } = useTranslation();
  const { userId, facility, isOwner } = useSession();
  const { signOut, eraseAccountData } = useAuth();
  const [removeMember] = useRemoveMemberMutation();
  const [deleteAccount] = useDeleteAccountMutation();

  const deleteAccountAndData = async () => {
    await deleteAccount().unwrap();
    await eraseAccountData();
  };

  return (
    <>
      <SectionHeader title={t('profile.accountSection')} />
      <AccountAction textScope='profile.signOut' icon={LogOut} action={signOut} />
      {facility && !isOwner && (
        <AccountAction
          textScope='profile.leave'
          icon={DoorOpen}
          action={() => removeMember(userId).unwrap()}
        />
      )}
      <AccountAction
        textScope='profile.deletion'
        icon={Trash}
        tone='error'
        action={deleteAccountAndData}
      >
        {isOwner && <NoticeBanner message={t('profile.deletion.ownerNotice')} />}
      </AccountAction>
    </>
  );
};

export default AccountSection;
