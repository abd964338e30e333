import { ISLAND_TIME_ZONE } from '@kerasma/shared';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import './phone.css';

const INSETS = { top: 54, right: 0, bottom: 28, left: 0 };
const CLOCK_INTERVAL_MS = 10_000;
const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: ISLAND_TIME_ZONE });
const INDICATOR_SHAPES = `<path d="M1 17v-3M5.5 17v-5M10 17v-7.500M14.5 17v-10" stroke="#000" stroke-width="3" stroke-linecap="round"/>
  <path d="M24 10a10.5 10.5 0 0 1 14 0M27 13.500a6 6 0 0 1 8 0M31 17v.1" fill="none" stroke="#000" stroke-width="2.2" stroke-linecap="round"/>
  <rect x="46" y="6.5" width="22" height="12" rx="3.5" fill="none" stroke="#000"/><rect x="48" y="8.5" width="16" height="8" rx="2"/><rect x="69.5" y="10.5" width="1.5" height="4" rx="1"/>`;

function createMask(shapes: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-2 0 76 24">${shapes}</svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

function SystemBars(): ReactElement {
  const [time, setTime] = useState(() => CLOCK_FORMAT.format());
  useEffect(() => {
    const timer = setInterval(() => setTime(CLOCK_FORMAT.format()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const clockShape = `<text x="36" y="18" text-anchor="middle" font-family="Inter, system-ui" font-size="16" font-weight="600">${time}</text>`;

  return createPortal(
    <>
      <div className="system-bar clock" style={{ maskImage: createMask(clockShape) }} />
      <div className="system-bar indicators" style={{ maskImage: createMask(INDICATOR_SHAPES) }} />
      <div className="system-bar home-bar" />
    </>,
    document.body,
  );
}

/** What a phone puts around an app: the safe area, the status bar and the home bar. */
export function PhoneScreen({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      <SystemBars />
    </SafeAreaFrameContext>
  );
}
