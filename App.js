import AppProviders from './src/navigation/AppProviders';
import RootNavigator from './src/navigation/RootNavigator';

/** `device` holds the adapters of src/device. `transport` defaults to the network. */
const App = ({ device, transport }) => (
  <AppProviders device={device} transport={transport}>
    <RootNavigator />
  </AppProviders>
);

export default App;
