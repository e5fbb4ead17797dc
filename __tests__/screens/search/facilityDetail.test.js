import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import FacilityDetail from '../../../src/screens/search/facilityDetail';
import { renderScreen } from '../../support/renderScreen';
import { buildPublicFacility, buildTrace } from '../../support/traceFactories';

const renderDetail = async ({ certificates = [], products = [], account } = {}) => {
  const backend = createFakeBackend();
  backend.reply('GET /facilities/:id', buildPublicFacility());
  backend.reply('GET /facilities/:id/certificates', buildPage(certificates));
  backend.reply('GET /facilities/:id/products', buildPage(products));
  const view = await renderScreen(FacilityDetail, {
    params: { facilityId: 'farm-1' },
    backend,
    account,
  });
  await screen.findByText('Rạch Gốc Farm');
  return view;
};

test('a facility shows its role, district and status', async () => {
  await renderDetail();

  expect(screen.getByText('Farm · Ngọc Hiển')).toBeOnTheScreen();
  expect(screen.getByText('Approved')).toBeOnTheScreen();
});

test('a certificate past its last day is shown as expired', async () => {
  await renderDetail({
    certificates: [
      { id: 'certificate-1', scheme: 'ASC', validFrom: '2019-01-01', validUntil: '2019-12-31' },
    ],
  });

  expect(screen.getByText('Expired on 31 Dec 2019')).toBeOnTheScreen();
});

test('a product lot opens its trace', async () => {
  const { navigations } = await renderDetail({ products: [buildTrace().product] });

  fireEvent.press(screen.getByText('Whole black tiger, frozen'));

  expect(navigations).toEqual([{ name: 'TraceResult', params: { code: 'K7M2Q9XW4A' } }]);
});

test('a customer has no review button', async () => {
  await renderDetail();

  expect(screen.queryByRole('button', { name: 'Review facility' })).toBeNull();
});

test('an inspector opens the review', async () => {
  const { navigations } = await renderDetail({
    account: { facility: { role: 'agency', status: 'approved' } },
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Review facility' }));

  expect(navigations).toEqual([{ name: 'FacilityReview', params: { facilityId: 'farm-1' } }]);
});
