import { Fragment, type ReactElement } from 'react';
import type { IconName } from '../../theme';
import { ListRow } from '../controls/ListRow';
import { Icon } from '../Icon';
import { Divider } from '../layout/Divider';
import { Sheet } from './Sheet';
import type { SheetController } from './useSheet';

export interface SheetOption<T> {
  value: T;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<T> {
  controller: SheetController;
  title: string;
  options: SheetOption<T>[];
  /** With a selected value the options are radio buttons; without one they are actions. */
  selectedValue?: T;
  /** Called after the sheet has closed, so it may navigate or open another sheet. */
  onSelect: (value: T) => void;
}

export function OptionSheet<T extends string | number>({
  controller,
  title,
  options,
  selectedValue,
  onSelect,
}: OptionSheetProps<T>): ReactElement {
  const isChoice = selectedValue !== undefined;

  return (
    <Sheet controller={controller} title={title}>
      {options.map(({ value, ...rowProps }, index) => (
        <Fragment key={value}>
          {index > 0 && <Divider />}
          <ListRow
            {...rowProps}
            role={isChoice ? 'radio' : 'button'}
            aria-checked={isChoice ? value === selectedValue : undefined}
            accessory={value === selectedValue ? <Icon name="check" color="accent" /> : null}
            onPress={() => controller.closeThen(() => onSelect(value))}
          />
        </Fragment>
      ))}
    </Sheet>
  );
}
