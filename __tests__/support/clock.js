import { act } from '@testing-library/react-native';

/** The time at which every test starts: 05:30 on 8 January in Vietnam, and 7 January in UTC. */
export const START_TIME = '2027-01-07T22:30:00.000Z';

export const advanceTime = async (durationMs = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
};
