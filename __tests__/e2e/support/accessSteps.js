import { resetRateLimits } from './database';
import { clickButton, getTextbox, translateToEnglish } from './pageSteps';
import { SIGN_IN_CODE } from './settings';

/** Submits the email screen, which must be open. */
export const requestCode = async (page, email, t = translateToEnglish) => {
  resetRateLimits();
  await getTextbox(page, t('access.email.label')).fill(email);
  await clickButton(page, t('access.email.submit'));
};

export const completeSignIn = async (page, email) => {
  await requestCode(page, email);
  await getTextbox(page, 'Sign-in code').fill(SIGN_IN_CODE);
};

/** Fills the registration form except for its pin. */
export const fillFacilityDetails = async (page, { name, code }, t = translateToEnglish) => {
  await getTextbox(page, t('access.facility.name')).fill(name);
  await getTextbox(page, t('access.facility.code')).fill(code);
  await page
    .getByRole('combobox', { name: t('map.district'), exact: true })
    .selectOption('Đầm Dơi');
  await getTextbox(page, t('access.facility.address')).fill('Ấp Tân Long, xã Tân Duyệt');
};

export const submitInviteCode = async (page, code, t = translateToEnglish) => {
  await getTextbox(page, t('access.join.label')).fill(code);
  await clickButton(page, t('access.join.submit'));
};
