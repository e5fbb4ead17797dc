import KeyRound from 'lucide-react-native/icons/key-round';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState } from 'react';

import { useRemoveMemberMutation } from '../../../api/members';
import IconButton from '../../../components/buttons/iconButton';
import ListRow from '../../../components/lists/listRow';
import AppText from '../../../components/text/appText';
import { useTranslation } from '../../../translations';
import { formatDate } from '../../../utils/dates';
import ActionConfirmation from '../../common/ActionConfirmation';

const MemberRow = ({ member }) => {
  const { t, locale } = useTranslation();
  const [removeMember] = useRemoveMemberMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = member.displayName || member.email;

  const removeButton = (
    <IconButton
      icon={UserRoundMinus}
      color='error'
      label={t('profile.staff.remove', { name })}
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <>
      <ListRow
        icon={member.isOwner ? KeyRound : UserRound}
        title={name}
        subtitle={member.displayName && member.email}
        right={!member.isOwner && removeButton}
      >
        <AppText variant='caption' color='textSecondary'>
          {member.isOwner
            ? t('profile.staff.owner')
            : t('profile.staff.joinedOn', { date: formatDate(member.joinedAt, locale) })}
        </AppText>
      </ListRow>
      <ActionConfirmation
        isVisible={isConfirming}
        title={t('profile.staff.removeTitle')}
        message={t('profile.staff.removeMessage', { name })}
        confirmLabel={t('profile.staff.removeConfirm')}
        action={() => removeMember(member.userId).unwrap()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default MemberRow;
