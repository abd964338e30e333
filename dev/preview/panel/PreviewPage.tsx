import { type ReactElement, useRef, useState } from 'react';
import { TEST_LOGIN } from '../../testLogin';
import { readSettings, type SimulatedPosition, type SimulatorSettings, updateSettings } from '../simulator';
import { TOWNS } from '../towns';
import { DeviceEventLog } from './DeviceEventLog';

const SPECIAL_POSITION_LABELS = {
  offIsland: 'Off the island',
  denied: 'Permission denied',
  servicesOff: 'Location services off',
  timedOut: 'Timeout',
};
const FONT_SCALES = [1, 1.3, 2];

export function PreviewPage(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [settings, setSettings] = useState(readSettings);

  function changeSettings(changes: Partial<SimulatorSettings>): void {
    updateSettings(changes);
    setSettings(readSettings());
    frameRef.current?.contentWindow?.dispatchEvent(new Event('simulatorchange'));
  }

  function changePosition(position: SimulatedPosition): void {
    changeSettings({ position });
    // The app rereads its position and permission when it returns to the foreground.
    frameRef.current?.contentDocument?.dispatchEvent(new Event('visibilitychange'));
  }

  function changeFontScale(fontScale: number): void {
    changeSettings({ fontScale });
    // The app page applies the scale once, at launch.
    frameRef.current?.contentWindow?.location.replace('/app');
  }

  return (
    <main>
      <iframe ref={frameRef} title="Kerasma" src="/app" />
      <aside>
        <h1>Kerasma</h1>
        <p>The phone app in a browser. These controls stand in for the phone’s hardware.</p>
        <button onClick={() => frameRef.current?.contentWindow?.dispatchEvent(new Event('simulatorshake'))}>
          Shake the phone on Discover
        </button>
        <div className="card">
          <label>
            Position
            <select
              value={String(settings.position)}
              onChange={event => changePosition(event.target.value as SimulatedPosition)}
            >
              {Object.keys(TOWNS).map(town => (
                <option key={town}>{town}</option>
              ))}
              <hr />
              {Object.entries(SPECIAL_POSITION_LABELS).map(([position, label]) => (
                <option key={position} value={position}>
                  {label}
                </option>
              ))}
            </select>
          </label>
          <label>
            Text size
            <select
              value={settings.fontScale}
              onChange={event => changeFontScale(Number(event.target.value))}
            >
              {FONT_SCALES.map(fontScale => (
                <option key={fontScale} value={fontScale}>
                  {fontScale * 100}%
                </option>
              ))}
            </select>
          </label>
          <label>
            Offline
            <input
              type="checkbox"
              checked={settings.isOffline}
              onChange={event => changeSettings({ isOffline: event.target.checked })}
            />
          </label>
        </div>
        <p>
          To edit the guide, open More › Editor sign-in with <b>{TEST_LOGIN.email}</b> and{' '}
          <b>{TEST_LOGIN.password}</b>.
        </p>
        <DeviceEventLog />
      </aside>
    </main>
  );
}
