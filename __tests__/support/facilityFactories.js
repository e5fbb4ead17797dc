const buildFacility = (role, code, name) => ({
  id: `${role}-1`,
  code,
  name,
  role,
  district: 'Năm Căn',
  status: 'approved',
});

export const HATCHERY = buildFacility('hatchery', 'NAMCAN01', 'Năm Căn Hatchery');
export const FARM = buildFacility('farm', 'RACHGOC1', 'Rạch Gốc Mangrove Farm');
export const COLLECTOR = buildFacility('transport', 'CUALON01', 'Cửa Lớn Collectors');
export const PLANT = buildFacility('plant', 'DATMUI01', 'Đất Mũi Seafood Plant');

export const AGENCY = {
  id: 'agency-1',
  code: 'AG7K2M9Q',
  name: 'Cà Mau Fisheries Agency',
  role: 'agency',
  district: null,
  status: 'approved',
};
