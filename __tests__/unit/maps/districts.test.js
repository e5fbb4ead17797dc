import { findProvince, PROVINCES } from '../../../src/domain/districts';

test('the first province is Cà Mau, with plain district names', () => {
  expect(PROVINCES[0]).toEqual({
    name: 'Cà Mau',
    districts: [
      'Cà Mau',
      'Cái Nước',
      'Đầm Dơi',
      'Năm Căn',
      'Ngọc Hiển',
      'Phú Tân',
      'Thới Bình',
      'Trần Văn Thời',
      'U Minh',
    ],
  });
});

test('a numbered district keeps its unit', () => {
  expect(findProvince('Quận 1').name).toBe('Hồ Chí Minh');
});

test('a district name shared with another province resolves to Cà Mau', () => {
  expect(findProvince('Phú Tân').name).toBe('Cà Mau');
});
