import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { preferenceChanged, selectPreference } from '../redux/preferences';

/** Like `useState`, for a small JSON value that is kept on this phone for every user. */
const usePreference = (name, defaultValue) => {
  const dispatch = useDispatch();
  const storedValue = useSelector((state) => selectPreference(state, name));
  const setValue = useCallback(
    (value) => {
      dispatch(preferenceChanged({ name, value }));
    },
    [dispatch, name],
  );
  return [storedValue ?? defaultValue, setValue];
};

export default usePreference;
