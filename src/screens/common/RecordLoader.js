import QueryState from '../../components/states/queryState';
import useRecord from '../../hooks/useRecord';
import useSession from '../../hooks/useSession';
import FormPlaceholder from './FormPlaceholder';
import SuspendedScreen from './SuspendedScreen';

/** Renders `children(record)`, a form about a sealed record, once the facility may use it. */
const RecordLoader = ({ recordId, title, children }) => {
  const { facility } = useSession();
  const recordQuery = useRecord(recordId);

  if (facility?.status === 'suspended') return <SuspendedScreen title={title} />;
  if (recordQuery.data) return children(recordQuery.data);
  return (
    <FormPlaceholder title={title}>
      <QueryState query={recordQuery} skeleton='detail' />
    </FormPlaceholder>
  );
};

export default RecordLoader;
