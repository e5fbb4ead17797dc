import QueryState from '../../../components/states/queryState';
import usePonds from '../../../hooks/usePonds';
import useSession from '../../../hooks/useSession';
import { useTranslation } from '../../../translations';
import FormPlaceholder from '../../common/FormPlaceholder';
import SuspendedScreen from '../../common/SuspendedScreen';
import PondEditor from './PondEditor';

const PondForm = ({ route }) => {
  const pondId = route.params?.pondId;
  const { t } = useTranslation();
  const { facility } = useSession();
  const pondsQuery = usePonds();
  const ponds = pondsQuery.data ?? [];
  const title = pondId ? t('forms.ponds.editTitle') : t('forms.ponds.newTitle');

  if (facility?.status === 'suspended') return <SuspendedScreen title={title} />;
  if (pondId && !pondsQuery.data) {
    return (
      <FormPlaceholder title={title}>
        <QueryState query={pondsQuery} skeleton='detail' />
      </FormPlaceholder>
    );
  }
  return (
    <PondEditor
      title={title}
      facility={facility}
      pond={ponds.find(({ id }) => id === pondId)}
      otherPonds={ponds.filter(({ id }) => id !== pondId)}
    />
  );
};

export default PondForm;
