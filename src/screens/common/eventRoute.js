export const getEventRoute = ({ subjectType, subjectId, recordId }) => {
  if (subjectType === 'handover') return ['HandoverDetail', { handoverId: subjectId }];
  return recordId ? ['RecordDetail', { recordId }] : undefined;
};
