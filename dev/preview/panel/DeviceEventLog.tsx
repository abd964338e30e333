import { type ReactElement, useEffect, useState } from 'react';
import type { DeviceEvent } from '../simulator';

const MAX_ENTRY_COUNT = 3;

function describeEvent(event: DeviceEvent): string | null {
  switch (event.kind) {
    case 'openUrl':
      return `Opened ${event.url}`;
    case 'openDirections':
      return `Opened directions to ${event.label} (${event.destination.lat}, ${event.destination.lng})`;
    case 'openSettings':
      return `Opened the location ${event.target} settings`;
    case 'requestPermission':
      return 'Asked for location permission';
    case 'shareLink':
      return `Shared “${event.title}” ${event.url}`;
    case 'shareFile':
      return `Shared ${event.fileName}`;
    case 'haptic':
      return null;
  }
}

export function DeviceEventLog(): ReactElement {
  const [entries, setEntries] = useState<string[]>([]);

  useEffect(() => {
    const addEntry = (event: CustomEvent<DeviceEvent>): void => {
      const entry = describeEvent(event.detail);
      if (entry) setEntries(previousEntries => [entry, ...previousEntries].slice(0, MAX_ENTRY_COUNT));
    };
    addEventListener('deviceevent', addEntry);
    return () => removeEventListener('deviceevent', addEntry);
  }, []);

  return (
    <div className="card" role="log">
      {entries.length === 0 && <p>Calls, links and shares appear here.</p>}
      {entries.map((entry, index) => (
        <div key={index}>{entry}</div>
      ))}
    </div>
  );
}
