import type { BlurProps } from '@kerasma/mobile/src/device/DeviceComponents';
import type { ReactElement } from 'react';

export function Blur({ colorScheme }: BlurProps): ReactElement {
  return <div className="fill blur" style={{ colorScheme }} />;
}
