import { bindActionCreators } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { eraseAccountData, requestCode, signIn, signOut } from '../sync/auth';
import useLocale from './useLocale';

/** Each function returns a promise that rejects with an ApiError. */
const useAuth = () => {
  const dispatch = useDispatch();
  const { locale } = useLocale();
  return useMemo(
    () => ({
      requestCode: ({ email }) => dispatch(requestCode({ email, locale })),
      ...bindActionCreators({ signIn, signOut, eraseAccountData }, dispatch),
    }),
    [dispatch, locale],
  );
};

export default useAuth;
