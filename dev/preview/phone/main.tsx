import { App } from '@kerasma/mobile/src/App';
import { renderPage } from '../renderPage';
import { readSettings } from '../simulator';
import { deviceServices } from '../standIns/deviceServices';
import { applyFontScale } from './applyFontScale';
import { PhoneScreen } from './PhoneScreen';

applyFontScale(readSettings().fontScale);

await renderPage(
  <PhoneScreen>
    <App deviceServices={deviceServices} apiBaseUrl={`${location.origin}/api`} />
  </PhoneScreen>,
);
