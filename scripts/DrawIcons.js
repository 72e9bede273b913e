// Redraws the Android and iOS icons from assets/icon/icon.svg. CHROME_PATH names the browser that paints the iOS one.
const {chromium} = require('@playwright/test');
const fs = require('fs');
const path = require('path');
const {PNG} = require('pngjs');

process.chdir(path.join(__dirname, '..'));

const ICON_SIZE = 72;
// A launcher shows the middle 72 of an adaptive icon's 108.
const LAUNCHER_MARGIN = 18;
const IOS_PIXELS = 1024;
const PNG_WITHOUT_ALPHA = 2;

function writeDrawable(name, shapes, {dp, margin}) {
  const viewport = ICON_SIZE + 2 * margin;
  const paths = shapes.map(
    ({fill, d}) => `        <path android:fillColor="${fill}" android:fillType="evenOdd" android:pathData="${d}" />`,
  );
  fs.writeFileSync(
    `android/app/src/main/res/drawable/${name}.xml`,
    `<!-- Written by scripts/DrawIcons.js. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp" android:height="${dp}dp" android:viewportWidth="${viewport}" android:viewportHeight="${viewport}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.join('\n')}
    </group>
</vector>
`,
  );
}

function writeAndroidIcons([ground, ...eye]) {
  const launcher = {dp: ICON_SIZE + 2 * LAUNCHER_MARGIN, margin: LAUNCHER_MARGIN};
  const stencil = [{fill: '#ffffff', d: eye.map((shape) => shape.d).join('')}];
  writeDrawable('icon_ground', [ground], {...launcher, margin: 0});
  writeDrawable('icon_eye', eye, launcher);
  writeDrawable('icon_themed', stencil, launcher);
  writeDrawable('icon_alert', stencil, {dp: 24, margin: 0});
}

async function drawIcons() {
  const browser = await chromium.launch({executablePath: process.env.CHROME_PATH});
  const page = await browser.newPage({viewport: {width: IOS_PIXELS, height: IOS_PIXELS}});
  await page.setContent(`<body style="margin: 0">${fs.readFileSync('assets/icon/icon.svg', 'utf8')}`);
  const shapes = await page.$$eval('path', (nodes) =>
    nodes.map((node) => ({fill: node.getAttribute('fill'), d: node.getAttribute('d')})),
  );
  const picture = PNG.sync.read(await page.screenshot());
  await browser.close();

  writeAndroidIcons(shapes);
  // The App Store refuses an icon with an alpha channel.
  fs.writeFileSync(
    'ios/EyeTest/Images.xcassets/AppIcon.appiconset/icon.png',
    PNG.sync.write(picture, {colorType: PNG_WITHOUT_ALPHA}),
  );
}

drawIcons();
