export const OPEN_TRIP_FILTERS = { kind: 'trip', status: 'sealed' };

/** Returns the other `openTrips` of the same journey: one trip is sealed for each lot on it. */
export const listSiblingTrips = (trip, openTrips) =>
  openTrips.filter(
    ({ id, vehiclePlate, departAt }) =>
      id !== trip.id &&
      vehiclePlate === trip.vehiclePlate &&
      Date.parse(departAt) === Date.parse(trip.departAt),
  );
