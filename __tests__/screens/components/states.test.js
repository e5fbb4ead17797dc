import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import ErrorBoundary from '../../../src/components/states/errorBoundary';
import QueryState from '../../../src/components/states/queryState';
import { renderComponent } from '../../support/renderComponent';

const renderQuery = (query, isEmpty) =>
  renderComponent(
    <QueryState query={query} isEmpty={isEmpty} empty={<Text>Nothing here</Text>}>
      {(data) => <Text>{data}</Text>}
    </QueryState>,
  );

afterEach(() => jest.restoreAllMocks());

test('a query with neither data nor an error shows the skeleton', () => {
  renderQuery({});

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('cached data stays visible after a failed refetch', () => {
  renderQuery({ data: 'East pond', error: { code: 'network_error' } });

  expect(screen.getByText('East pond')).toBeOnTheScreen();
});

test('an empty result shows the empty state', () => {
  renderQuery({ data: [] }, true);

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
});

test.each(['network_error', 'timeout'])('%s shows the offline state', (code) => {
  renderQuery({ error: { code } });

  expect(screen.getByRole('heading', { name: 'No connection – try again' })).toBeOnTheScreen();
});

test('an error message includes its parameters', () => {
  renderQuery({ error: { code: 'rate_limited', params: { retryAfterSeconds: 170 } } });

  expect(screen.getByText('Too many attempts. Try again in 3 min.')).toBeOnTheScreen();
});

test('Try again refetches the query', () => {
  const refetch = jest.fn();
  renderQuery({ error: { code: 'internal_error' }, refetch });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledWith();
});

test('a screen whose render threw can be mounted again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Content = () => {
    if (isBroken) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  };
  renderComponent(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
