import usePreference from '../../../hooks/usePreference';
import useSession from '../../../hooks/useSession';

const NO_VALUES = {};

/** The pond and the vehicle of the facility's latest commit on this phone. */
const useLastValues = () => {
  const { facility } = useSession();
  return usePreference(`lastRecordValues:${facility?.id}`, NO_VALUES);
};

export default useLastValues;
