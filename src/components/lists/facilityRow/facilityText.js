import { joinDetails } from '../../../utils/text';

export const describeFacility = ({ role, district }, t) =>
  joinDetails(t(`common.roles.${role}`), district);
