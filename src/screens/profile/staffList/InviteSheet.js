import Share2 from 'lucide-react-native/icons/share-2';

import { useRevokeInviteMutation } from '../../../api/invites';
import Button from '../../../components/buttons/button';
import SubmitButton from '../../../components/buttons/submitButton';
import Card from '../../../components/cards/card';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useDevice from '../../../hooks/useDevice';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import { formatDateTime } from '../../../utils/dates';
import { formatInviteCode } from '../../../utils/text';

const InviteSheet = ({ invite, isVisible, onClose }) => {
  const { t, locale } = useTranslation();
  const device = useDevice();
  const { facility } = useSession();
  const [revokeInvite] = useRevokeInviteMutation();
  const code = formatInviteCode(invite.code);
  const date = formatDateTime(invite.expiresAt, locale);

  const sharing = useAsyncAction(() =>
    device.sharing.shareText({
      title: t('profile.invite.title'),
      message: t('profile.invite.invitation', { facility: facility.name, date, code }),
    }),
  );

  const revocation = useAsyncAction(async () => {
    await revokeInvite(invite.code).unwrap();
    onClose();
  });

  const clearErrors = () => {
    sharing.clearError();
    revocation.clearError();
  };

  const footer = (
    <>
      <SubmitButton
        icon={Share2}
        label={t('profile.invite.share')}
        error={revocation.errorText ?? sharing.errorText}
        onPress={sharing.runAction}
      />
      <Button
        variant='danger'
        label={t('profile.invite.revoke')}
        isBusy={revocation.isBusy}
        onPress={revocation.runAction}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('profile.invite.title')}
      footer={footer}
      onClose={onClose}
      onHidden={clearErrors}
    >
      <Card tone='default'>
        <AppText selectable variant='display' align='center'>
          {code}
        </AppText>
        <AppText color='textSecondary' align='center'>
          {t('profile.invite.validUntil', { date })}
        </AppText>
      </Card>
      <AppText color='textSecondary'>{t('profile.invite.instructions')}</AppText>
    </BottomSheet>
  );
};

export default InviteSheet;
