import Button from '../../../components/buttons/button';
import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import { showToast } from '../../../components/modals/toast';
import QueryState from '../../../components/states/queryState';
import Splash from '../../../components/states/splash';
import useAuth from '../../../hooks/useAuth';
import useErrorText from '../../../hooks/useErrorText';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';

/** Shown after sign-in until the account has loaded for the first time on this phone. */
const AccountLoading = () => {
  const { t } = useTranslation();
  const { getErrorText } = useErrorText();
  const { error, refetch } = useSession();
  const { signOut } = useAuth();
  if (!error) return <Splash />;

  const handleSignOut = () =>
    signOut().catch((signOutError) => showToast(getErrorText(signOutError), 'error'));

  return (
    <Screen
      header={<PlainHeader title={t('common.appName')} />}
      footer={
        <Button variant='secondary' label={t('profile.signOut.action')} onPress={handleSignOut} />
      }
      isPadded={false}
    >
      <QueryState query={{ error, refetch }} />
    </Screen>
  );
};

export default AccountLoading;
