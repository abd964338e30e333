import { type ReactElement, useRef, useState } from 'react';
import { readSettings, type SimulatedPosition, type SimulatorSettings, updateSettings } from '../simulator';
import { TOWNS } from '../towns';
import { DeviceEventLog } from './DeviceEventLog';

const SPECIAL_POSITION_LABELS = {
  offIsland: 'Off the island',
  denied: 'Permission denied',
  servicesOff: 'Location services off',
  timedOut: 'Timeout',
};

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

  return (
    <main>
      <iframe ref={frameRef} title="Kerasma" src="/app" />
      <aside>
        <h1>Kerasma</h1>
        <p>The phone app in a browser. These controls stand in for the phone’s hardware.</p>
        <button onClick={() => frameRef.current?.contentWindow?.dispatchEvent(new Event('simulatorshake'))}>
          Shake the phone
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
            Offline
            <input
              type="checkbox"
              checked={settings.isOffline}
              onChange={event => changeSettings({ isOffline: event.target.checked })}
            />
          </label>
        </div>
        <DeviceEventLog />
      </aside>
    </main>
  );
}
