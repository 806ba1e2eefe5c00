// Redraws every icon file from drawing.ts, in Chromium.
import {writeFile} from 'node:fs/promises';
import {launchChromium} from '../lib/chromium';
import {fromRoot} from '../lib/tools';
import {androidForeground, iconSvg, type Shape} from './drawing';

const android = 'app/android/app/src/main/res';
const ios = 'app/ios/WarehouseFieldSales/Images.xcassets';
const launcherSizes = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};

const browser = await launchChromium();
const page = await browser.newPage();

async function render(file: string, shape: Shape, size: number): Promise<void> {
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`<body style="margin: 0">${iconSvg(shape)}</body>`);
  // The App Store refuses an icon that has an alpha channel.
  await page.screenshot({
    path: fromRoot(file),
    omitBackground: shape !== 'square',
  });
}

for (const [density, size] of Object.entries(launcherSizes)) {
  const folder = `${android}/mipmap-${density}`;
  await render(`${folder}/ic_launcher.png`, 'rounded', size);
  await render(`${folder}/ic_launcher_round.png`, 'round', size);
}
await render(`${ios}/AppIcon.appiconset/icon.png`, 'square', 1024);
await render(`${ios}/LaunchIcon.imageset/icon@2x.png`, 'square', 384);
await render(`${ios}/LaunchIcon.imageset/icon@3x.png`, 'square', 576);
await browser.close();

await writeFile(fromRoot(android, 'drawable/parcel.xml'), androidForeground);
await writeFile(fromRoot('app/web/public/favicon.svg'), iconSvg('rounded'));
await writeFile(fromRoot('desk/public/favicon.svg'), iconSvg('rounded'));
