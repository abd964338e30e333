// Gradle and Xcode run this before a release build, in apps/mobile.
// Usage: node scripts/checkReleaseSettings.mjs [LINK_HOST as Xcode resolved it]
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

function readSettings(filePath) {
  return parseEnv(readFileSync(filePath, 'utf8'));
}

function findSettingErrors(settings, xcodeLinkHost) {
  const publicNames = Object.keys(readSettings('.env.example'));
  const errors = Object.keys(settings)
    .filter(name => !publicNames.includes(name))
    .map(name => `${name} is not listed in .env.example, and its value would be compiled into the app`);

  const { API_BASE_URL, LINK_HOST } = settings;
  const apiUrl = URL.canParse(API_BASE_URL) ? new URL(API_BASE_URL) : null;
  if (apiUrl?.protocol !== 'https:') {
    errors.push(`API_BASE_URL must be an https URL, received "${API_BASE_URL}"`);
  } else if (LINK_HOST !== apiUrl.hostname) {
    errors.push(`LINK_HOST must be "${apiUrl.hostname}", the host of API_BASE_URL, received "${LINK_HOST}"`);
  } else if (xcodeLinkHost && xcodeLinkHost !== LINK_HOST) {
    errors.push(`Xcode resolved LINK_HOST to the stale value "${xcodeLinkHost}"; build again`);
  }
  return errors;
}

const envFilePath = process.env.ENVFILE || '.env';
const errors = existsSync(envFilePath)
  ? findSettingErrors(readSettings(envFilePath), process.argv[2])
  : ['the file does not exist'];

for (const error of errors) console.error(`error: ${envFilePath}: ${error}`);
process.exitCode = errors.length > 0 ? 1 : 0;
