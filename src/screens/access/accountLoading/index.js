import Button from '../../../components/buttons/button';
import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import QueryState from '../../../components/states/queryState';
import Splash from '../../../components/states/splash';
import useAuth from '../../../hooks/useAuth';
import useErrorToast from '../../../hooks/useErrorToast';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';

/** Shown after sign-in until the account has loaded for the first time on this phone. */
const AccountLoading = () => {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { error, refetch } = useSession();
  const { signOut } = useAuth();
  if (!error) return <Splash />;

  return (
    <Screen
      header={<PlainHeader title={t('common.appName')} />}
      footer={
        <Button
          variant='secondary'
          label={t('profile.signOut.action')}
          onPress={() => signOut().catch(showError)}
        />
      }
      isPadded={false}
    >
      <QueryState query={{ error, refetch }} />
    </Screen>
  );
};

export default AccountLoading;
