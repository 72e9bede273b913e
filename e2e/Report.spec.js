import {dailySessions, historyValues} from '../jest/SampleHistory';
import {firstProfileId, putValues} from './support/Database';
import {onboard, subscribe, tap} from './support/Person';
import {expect, test} from './support/Test';

test('the report is handed to the browser to print, as real text in which a name stays text', async ({
  page,
  context,
}, info) => {
  await onboard(page, {name: 'Zoë <b>'});
  await subscribe(page);
  await putValues(page, historyValues(dailySessions(await firstProfileId(page), 100)));
  await page.reload();
  await tap(page, 'home-open-trends', 'trends-report', 'report-share');

  const report = page.frameLocator('iframe');
  await expect(report.locator('body')).toContainText('Name: Zoë <b>');
  await expect(report.locator('tbody tr')).toHaveCount(89 * 6);
  await expect(report.locator('.disclaimer')).toContainText('screening aid');
  await expect(report.locator('figure').first()).toContainText('Right eye');

  const printer = await context.newPage();
  await printer.setContent(await page.locator('iframe').getAttribute('srcdoc'));
  const pdf = (await printer.pdf({path: info.outputPath('report.pdf'), preferCSSPageSize: true})).toString('latin1');
  expect(pdf).toContain('/ToUnicode');
  expect(pdf).not.toContain('/Subtype /Image');
});
