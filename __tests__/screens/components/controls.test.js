import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';

import Button from '../../../src/components/buttons/button';
import SubmitButton from '../../../src/components/buttons/submitButton';
import CodeField from '../../../src/components/inputs/codeField';
import SelectField from '../../../src/components/inputs/selectField';
import TextField from '../../../src/components/inputs/textField';
import PagedList from '../../../src/components/lists/pagedList';
import { selectOption } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

const DISTRICTS = ['Đầm Dơi', 'Năm Căn'].map((name) => ({ value: name, label: name }));

const createSelect = (value, onChange) => (
  <SelectField label='District' options={DISTRICTS} value={value} onChange={onChange} />
);

test('a busy button ignores a press', () => {
  const onPress = jest.fn();
  renderComponent(<Button label='Commit' isBusy onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Commit' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('the error of a text field replaces its hint', () => {
  renderComponent(<TextField label='Salinity' hint='0 to 45' error='Too high' />);

  expect(screen.getByRole('alert')).toHaveTextContent('Too high');
  expect(screen.queryByText('0 to 45')).toBeNull();
});

test.each([
  ['next', 'Tiếp tục'],
  ['done', 'Xong'],
  [undefined, 'Xong'],
])('with enterKeyHint %s, an iOS number pad gets the button %s', (enterKeyHint, expectedLabel) => {
  renderComponent(<TextField label='Độ mặn' inputMode='decimal' enterKeyHint={enterKeyHint} />, {
    locale: 'vi',
  });

  expect(screen.getByLabelText('Độ mặn')).toHaveProp(
    'inputAccessoryViewButtonLabel',
    expectedLabel,
  );
});

test.each([
  ['Wrong code', <CodeField length={8} value='' error='Wrong code' />],
  ['No connection', <SubmitButton label='Commit' error='No connection' />],
])('the screen reader speaks the error %j', (error, element) => {
  renderComponent(element);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(error);
});

test('a select field reports the picked option', async () => {
  const onChange = jest.fn();
  renderComponent(createSelect('', onChange));

  await selectOption('District', 'Năm Căn');

  expect(onChange.mock.calls).toEqual([['Năm Căn']]);
});

test('a select field does not report a value that its parent set', () => {
  const onChange = jest.fn();
  renderComponent(createSelect('', onChange));

  screen.rerender(createSelect('Đầm Dơi', onChange));

  expect(onChange).not.toHaveBeenCalled();
});

test('a list shows one band for consecutive items of a section', () => {
  const items = [
    { id: 'a', day: 'Today' },
    { id: 'b', day: 'Today' },
    { id: 'c', day: 'Yesterday' },
  ];
  renderComponent(
    <PagedList
      items={items}
      getSectionTitle={({ day }) => day}
      renderItem={({ id }) => <Text>{id}</Text>}
    />,
  );

  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Today',
    'Yesterday',
  ]);
});
