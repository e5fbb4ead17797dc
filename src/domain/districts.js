import provinces from '../assets/maps/provinces.json';

/** The 2019 provinces with their district names, Cà Mau first. */
export const PROVINCES = provinces;

/** Returns the first province that has a district named `district`; some names are in several. */
export const findProvince = (district) =>
  PROVINCES.find(({ districts }) => districts.includes(district));
