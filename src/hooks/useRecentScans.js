import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { selectPreference } from '../redux/preferences';
import usePreference from './usePreference';

const PREFERENCE_NAME = 'recentScans';
const MAX_SCAN_COUNT = 10;
const NO_SCANS = [];

/** The products last traced on this phone, newest first. A scan never stores its badge. */
const useRecentScans = () => {
  const [scans, setScans] = usePreference(PREFERENCE_NAME, NO_SCANS);
  const store = useStore();

  // Reading from the store keeps `addScan` stable, so an effect that calls it runs once.
  const addScan = useCallback(
    ({ traceCode, productType }) => {
      const scan = { traceCode, productType, scannedAt: new Date().toISOString() };
      const storedScans = selectPreference(store.getState(), PREFERENCE_NAME) ?? NO_SCANS;
      const otherScans = storedScans.filter((other) => other.traceCode !== traceCode);
      setScans([scan, ...otherScans].slice(0, MAX_SCAN_COUNT));
    },
    [store, setScans],
  );

  return { scans, addScan, clearScans: () => setScans(NO_SCANS) };
};

export default useRecentScans;
