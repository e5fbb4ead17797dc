import { act, render } from '@testing-library/react-native';

import App from '../../App';
import { createEnvironment } from './environment';

/** Renders the whole app. `options` are those of `createEnvironment`. */
export const renderApp = async (options) => {
  const { device, backend } = await createEnvironment(options);
  const view = render(<App device={device} transport={backend.transport} />);
  await act(async () => {});
  return { ...view, device, backend };
};
