import DistrictPicker from '../../../src/components/inputs/districtPicker';
import { selectOption } from '../../support/interactions';
import { renderComponent } from '../../support/renderComponent';

test('the districts of Cà Mau are offered before a province is chosen', async () => {
  const onChange = jest.fn();
  renderComponent(<DistrictPicker value='' onChange={onChange} />);

  await selectOption('District', 'Đầm Dơi');

  expect(onChange).toHaveBeenLastCalledWith('Đầm Dơi');
});

test('choosing another province clears the district', async () => {
  const onChange = jest.fn();
  renderComponent(<DistrictPicker value='Đầm Dơi' onChange={onChange} />);

  await selectOption('Province', 'Bạc Liêu');

  expect(onChange).toHaveBeenLastCalledWith('');
});
