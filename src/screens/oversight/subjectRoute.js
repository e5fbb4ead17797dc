import { getEventRoute } from '../common/eventRoute';

/** Returns the route at which an inspector sees the subject of a ledger event. */
export const getSubjectRoute = ({ subjectType, subjectId }) =>
  subjectType === 'facility'
    ? ['FacilityReview', { facilityId: subjectId }]
    : getEventRoute({ subjectType, subjectId, recordId: subjectId });
