import { signIn, signInAsDemo } from '../e2e/support/api';
import { runSql } from '../e2e/support/database';
import {
  createEmail,
  createMember,
  getDateFromToday,
  inspectFacility,
} from '../e2e/support/factories';
import { openFacilityReview, openRecord, searchRecords } from '../e2e/support/oversightSteps';
import { clickButton, fillField, findText, pickDate } from '../e2e/support/pageSteps';
import { buildAuditRun } from '../support/oversightFactories';
import { test } from './fixtures';

const waitForText = (page, text) => findText(page, text).last().waitFor();

const scrollToText = (page, text) =>
  findText(page, text)
    .last()
    .evaluate((element) => element.scrollIntoView());

const openAsInspector = async (openApp) => openApp(await signInAsDemo('inspector'));

test('agency', async ({ page, openApp, t, capture }) => {
  const account = await signIn(createEmail());
  const agency = await account.post('/facilities', {
    role: 'agency',
    name: 'Trạm kiểm tra thủy sản Năm Căn',
  });
  await openApp(account);
  await waitForText(page, agency.code);
  await capture('pending');

  runSql(`UPDATE facility SET status = 'suspended' WHERE id = '${agency.id}'`);
  await page.reload();
  await waitForText(page, t('inspection.agency.suspended.title'));
  await capture('suspended');
});

test('inspector', async ({ page, openApp, t, capture }) => {
  const { facility } = await signInAsDemo('pending');
  await openAsInspector(openApp);
  await waitForText(page, t('home.latestEvents'));
  await capture('home');

  await openFacilityReview(page, facility, t);
  await waitForText(page, t('inspection.review.position'));
  await capture('review-pending');
  await clickButton(page, t('inspection.decisions.approve.label'));
  await capture('approval');
});

test('inspector-review', async ({ page, openApp, t, capture }) => {
  const { facility } = await signInAsDemo('hatchery');
  await openAsInspector(openApp);
  await openFacilityReview(page, facility, t);
  await scrollToText(page, t('inspection.review.history'));
  await capture('approved');
  await clickButton(page, t('inspection.decisions.suspend.label'));
  await capture('suspension');
  await clickButton(page, t('common.actions.cancel'));

  await clickButton(page, t('inspection.certificate.title'));
  await fillField(page, t('fields.labels.scheme'), 'Tôm rừng sinh thái');
  await fillField(page, t('fields.labels.certificateNumber'), 'TRST-0204');
  await fillField(page, t('fields.labels.issuer'), 'Tổ chức chứng nhận mẫu');
  await pickDate(page, t('fields.labels.validFrom'), getDateFromToday(-30), t);
  await capture('certificate');
  await pickDate(page, t('fields.labels.validUntil'), getDateFromToday(335), t);
  await clickButton(page, t('common.actions.continue'));
  await capture('certificate-confirmation');
});

test('inspector-review-suspended', async ({ page, openApp, t, capture }) => {
  const { facility } = await createMember('farm');
  await inspectFacility(facility, 'suspend', 'Mẫu tôm có dư lượng kháng sinh');
  await openAsInspector(openApp);
  await openFacilityReview(page, facility, t);
  await waitForText(page, t('inspection.review.position'));
  await capture();
  await clickButton(page, t('inspection.decisions.reinstate.label'));
  await capture('reinstatement');
});

test('inspector-records', async ({ page, openApp, t, capture }) => {
  await openAsInspector(openApp);
  await searchRecords(page, 'tom su', t);
  await capture();
  await searchRecords(page, 'zzz', t);
  await capture('no-match');
  await openRecord(page, { batchCode: 'NC-PL15-03' }, t);
  await clickButton(page, t('records.actions.add_note'));
  await waitForText(page, t('inspection.note.notice'));
  await capture('note');
});

test('flags', async ({ page, openApp, t, capture }) => {
  await openAsInspector(openApp);
  await clickButton(page, t('home.links.flags'));
  await waitForText(page, t('reports.flags.explanation'));
  await page.getByLabel(t('common.loading')).waitFor({ state: 'detached' });
  await capture();

  await page.route('**/flags?*', (route) => route.fulfill({ json: { items: [] } }));
  await page.getByRole('radio', { name: t('reports.flags.kinds.pond_yield.name') }).click();
  await waitForText(page, t('reports.flags.noMatchTitle'));
  await capture('empty');
});

test('audit-passed', async ({ page, openApp, t, capture }) => {
  await page.route('**/audit/latest', (route) => route.fulfill({ json: { run: buildAuditRun() } }));
  await openAsInspector(openApp);
  await clickButton(page, t('home.links.audit'));
  await waitForText(page, t('reports.checkpoint.matches'));
  await capture();
});

test('audit-failed', async ({ page, openApp, t, capture }) => {
  const run = buildAuditRun([
    { reason: 'record_altered', eventSeq: 412, subjectType: 'lot', subjectId: 'lot-1' },
    { reason: 'event_missing', eventSeq: 733 },
  ]);
  await page.route('**/audit/latest', (route) => route.fulfill({ json: { run } }));
  await page.route('**/ledger/checkpoint?*', (route) =>
    route.fulfill({ json: { status: 'missing', head: run.head } }),
  );
  await openAsInspector(openApp);
  await waitForText(page, t('reports.audit.open'));
  await capture('home');

  await clickButton(page, t('reports.audit.open'));
  await waitForText(page, t('reports.checkpoint.replace.label'));
  await capture('checkpoint');
  await scrollToText(page, t('reports.audit.latest'));
  await capture('events');
});

test('audit-offline', async ({ page, openApp, t, capture }) => {
  await page.route(/\/(audit|ledger)\//, (route) => route.abort());
  await openAsInspector(openApp);
  await clickButton(page, t('home.links.audit'));
  await waitForText(page, t('reports.checkpoint.notCompared'));
  await capture();
});

test('inspector-pending-list', async ({ page, openApp, t, capture }) => {
  await page.route('**/home', async (route) => {
    const response = await route.fetch();
    const home = await response.json();
    await route.fulfill({
      response,
      json: { ...home, counts: { ...home.counts, pendingFacilityCount: 6 } },
    });
  });
  await openAsInspector(openApp);
  await clickButton(page, t('common.actions.viewAll'));
  await page.unrouteAll({ behavior: 'wait' });
  await capture();
});

test('flags-loading', async ({ page, openApp, t, capture }) => {
  await page.route('**/flags', () => {});
  await openAsInspector(openApp);
  await clickButton(page, t('home.links.flags'));
  await capture();
});

test('flags-offline', async ({ page, openApp, t, capture }) => {
  await page.route('**/flags', (route) => route.abort());
  await openAsInspector(openApp);
  await clickButton(page, t('home.links.flags'));
  await waitForText(page, t('common.states.offlineTitle'));
  await capture();
});
