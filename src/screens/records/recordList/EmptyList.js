import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';

import EmptyState from '../../../components/states/emptyState';
import { useTranslation } from '../../../translations';

export const NoMatch = ({ isStale, onClearFilters }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('records.list.noMatchTitle')}
      message={isStale ? t('records.list.noMatchOffline') : t('records.list.noMatchMessage')}
      actionLabel={t('records.list.clearFilters')}
      onAction={onClearFilters}
    />
  );
};

export const NoRecords = ({ facility, onCreate }) => {
  const { t } = useTranslation();
  const prompt = onCreate && {
    message: t(`records.list.emptyMessages.${facility.role}`),
    actionLabel: t('records.list.createFirst'),
    actionIcon: Plus,
    onAction: onCreate,
  };
  return <EmptyState title={t('records.list.emptyTitle')} {...prompt} />;
};
