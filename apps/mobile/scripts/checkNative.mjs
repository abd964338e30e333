// Runs the steps of a native build that need no SDK: autolinking and codegen, for both platforms.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const require = createRequire(import.meta.url);
const appJson = require('../app.json');
const packageJson = require('../package.json');
const autolinkingOverrides = require('../react-native.config.js').dependencies;

const NODE_MODULES_DIRECTORY = path.resolve('../../node_modules');
const PLATFORMS = ['android', 'ios'];

function hasNativeCode(packageName) {
  const fileNames = readdirSync(path.join(NODE_MODULES_DIRECTORY, packageName));
  return fileNames.some(fileName => fileName.endsWith('.podspec'));
}

function checkAutolinking() {
  const config = JSON.parse(execFileSync('react-native', ['config'], { encoding: 'utf8' }));
  const nativePackageNames = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );

  for (const platform of PLATFORMS) {
    assert.ok(config.project[platform], `Autolinking found no ${platform} project`);
    const expectedNames = nativePackageNames.filter(
      name => autolinkingOverrides[name]?.platforms[platform] !== null,
    );
    for (const name of expectedNames) {
      assert.ok(config.dependencies[name]?.platforms[platform], `${name} is not autolinked on ${platform}`);
    }
    console.log(`${platform}: ${expectedNames.length} libraries autolinked`);
  }
}

function checkCodegen(platform) {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kerasma-codegen-'));
  try {
    execFileSync(process.execPath, [
      require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${process.cwd()}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this, React Native's own artifacts are written into node_modules.
      '--forceOutputPath',
    ]);
    assert.ok(readdirSync(outputDirectory).length > 0, `Codegen wrote nothing for ${platform}`);
    console.log(`${platform}: codegen passed`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Gradle reads the version and the fonts from their source. The Xcode project repeats them. */
function checkXcodeProject() {
  const project = readFileSync('ios/Kerasma.xcodeproj/project.pbxproj', 'utf8');
  const expectedSettings = {
    MARKETING_VERSION: appJson.version,
    CURRENT_PROJECT_VERSION: appJson.buildNumber,
  };
  for (const [name, expectedValue] of Object.entries(expectedSettings)) {
    for (const [, value] of project.matchAll(new RegExp(`${name} = (.+);`, 'g'))) {
      assert.equal(value, String(expectedValue), `${name} is ${value}, but app.json has ${expectedValue}`);
    }
  }

  const infoPlist = readFileSync('ios/Kerasma/Info.plist', 'utf8');
  for (const fontName of readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'))) {
    assert.ok(infoPlist.includes(`fonts/${fontName}`), `UIAppFonts in Info.plist lacks fonts/${fontName}`);
  }
}

checkAutolinking();
PLATFORMS.forEach(checkCodegen);
checkXcodeProject();
