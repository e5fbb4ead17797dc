import Ban from 'lucide-react-native/icons/ban';

import EmptyState from '../../components/states/emptyState';
import { useTranslation } from '../../translations';
import FormPlaceholder from './FormPlaceholder';

const SuspendedScreen = ({ title }) => {
  const { t } = useTranslation();
  return (
    <FormPlaceholder title={title}>
      <EmptyState
        icon={Ban}
        tone='error'
        title={t('forms.suspended.title')}
        message={t('forms.suspended.message')}
      />
    </FormPlaceholder>
  );
};

export default SuspendedScreen;
