import AxeBuilder from '@axe-core/playwright';
import {storedValues} from './support/Database';
import {shown, tap} from './support/Person';
import {expect, test} from './support/Test';
import {tourFreeScreens, tourPaidScreens} from './support/Tour';

test.describe.configure({timeout: 480000});

/** Controls under 48 points, and text that is clipped or runs off the side of the screen. */
function layoutFaults() {
  const onShow = (element) =>
    element.checkVisibility({visibilityProperty: true}) && !element.closest('[aria-hidden="true"], svg');
  const describe = (element) => element.dataset.testid ?? element.textContent;
  const controls = document.querySelectorAll('button, input, textarea, [role=radio], [role=checkbox], [role=switch]');
  const small = [...controls].filter(
    (control) => onShow(control) && Math.min(control.offsetWidth, control.offsetHeight) < 48,
  );
  const cut = [...document.querySelectorAll('[dir=auto]:not(input, textarea)')].filter(onShow).filter((text) => {
    const {left, right} = text.getBoundingClientRect();
    return (
      left < 0 ||
      right > window.innerWidth + 1 ||
      text.scrollWidth > text.clientWidth + 1 ||
      text.scrollHeight > text.clientHeight + 4
    );
  });
  return [...small.map((control) => `small: ${describe(control)}`), ...cut.map((text) => `cut: ${describe(text)}`)];
}

const SETUPS = {
  '393 × 852': {viewport: {width: 393, height: 852}, textSize: 16},
  '360 × 640 with 200% text': {viewport: {width: 360, height: 640}, textSize: 32},
};

for (const [setup, {viewport, textSize}] of Object.entries(SETUPS)) {
  test.describe(setup, () => {
    test.use({viewport, deviceScaleFactor: 2});

    test('every screen is accessible, no request leaves the site, and erasing leaves nothing', async ({
      page,
      context,
    }, info) => {
      await (await context.newCDPSession(page)).send('Page.setFontSizes', {fontSizes: {standard: textSize}});
      const faults = [];
      async function inspect(name) {
        await page.screenshot({path: info.outputPath(`${name}.png`)});
        const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
        const found = violations.map(({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        faults.push(...[...found, ...(await page.evaluate(layoutFaults))].map((fault) => `${name}: ${fault}`));
      }
      await tourFreeScreens(page, inspect, 12.08);
      await tourPaidScreens(page, inspect);
      expect(faults).toEqual([]);
      await expect(page.locator('html')).toHaveCSS('font-size', `${textSize}px`);

      expect(Object.keys(await storedValues(page, 'eye-test-images'))).toHaveLength(2);
      await tap(page, 'home-open-settings', 'settings-erase', 'question-yes');
      await expect(shown(page, 'onboarding-name')).toBeVisible();
      expect([await storedValues(page), await storedValues(page, 'eye-test-images')]).toEqual([{}, {}]);
      expect(await context.storageState()).toEqual({cookies: [], origins: []});
      await expect(page.locator('iframe')).toHaveCount(0);
    });
  });
}
