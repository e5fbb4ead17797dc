import { Path } from 'react-native-svg';
import { useTheme } from '../../../themes';
import { buildRoutePath } from './routePath';

/** Draws each link in the colour of the role that it starts from. */
const RouteLines = ({ links, pins, markersByPinId, viewport }) => {
  const { tones } = useTheme();
  const rolesByPinId = new Map(pins.map(({ id, role }) => [id, role]));

  return [...new Set(rolesByPinId.values())].map((role) => {
    const roleLinks = links.filter(([startId]) => rolesByPinId.get(startId) === role);
    return (
      <Path
        key={role}
        d={buildRoutePath({ links: roleLinks, pins, markersByPinId, viewport })}
        fill='none'
        stroke={tones[role].text}
        strokeOpacity={0.75}
        strokeWidth={1.5}
        strokeDasharray='2 4'
        strokeLinecap='round'
      />
    );
  });
};

export default RouteLines;
