import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';

import EmptyState from '../../components/states/emptyState';
import { useTranslation } from '../../translations';
import FormPlaceholder from './FormPlaceholder';

const SuspendedScreen = ({ title }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <FormPlaceholder title={title}>
      <EmptyState
        icon={Ban}
        tone='error'
        title={t('forms.suspended.title')}
        message={t('forms.suspended.message')}
        actionLabel={t('common.actions.done')}
        onAction={navigation.goBack}
      />
    </FormPlaceholder>
  );
};

export default SuspendedScreen;
