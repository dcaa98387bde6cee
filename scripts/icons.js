// Draws the phones' launcher icons from app/web/icon.svg.
const path = require('node:path');
const sharp = require('sharp');
const { root } = require('./run');

const ANDROID = 'app/android/app/src/main/res/mipmap-xxxhdpi';
const IOS = 'app/ios/LeagueManager/Images.xcassets/AppIcon.appiconset';

// Android's launcher crops an adaptive icon to its middle two thirds. The others are cropped here.
const ICONS = [
  { file: `${ANDROID}/ic_launcher_foreground.png`, size: 432, margin: 0 },
  { file: `${ANDROID}/ic_launcher.png`, size: 192, margin: 48 },
  { file: `${IOS}/icon.png`, size: 1024, margin: 256 },
];

for (const { file, size, margin } of ICONS) {
  sharp(path.join(root, 'app/web/icon.svg'))
    .resize(size + 2 * margin)
    .extract({ left: margin, top: margin, width: size, height: size })
    // The App Store refuses an icon with an alpha channel.
    .removeAlpha()
    .toFile(path.join(root, file));
}
