import {readdirSync, readFileSync} from 'node:fs';

const APP_FONT_FILES = readdirSync('assets/fonts').filter(fileName =>
  fileName.endsWith('.ttf'),
);

// iOS silently ignores a font that is not both bundled and listed in UIAppFonts.
it.each([...APP_FONT_FILES, 'Ionicons.ttf'])(
  'registers %s in Info.plist',
  fileName => {
    expect(readFileSync('ios/Preen/Info.plist', 'utf8')).toContain(
      `<string>${fileName}</string>`,
    );
  },
);

it.each(APP_FONT_FILES)('copies %s into the app', fileName => {
  expect(readFileSync('ios/Preen.xcodeproj/project.pbxproj', 'utf8')).toContain(
    `${fileName} in Resources`,
  );
});
