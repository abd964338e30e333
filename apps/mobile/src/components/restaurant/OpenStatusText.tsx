import { getOpenStatus, type IslandTime, type Schedule } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinTextParts, TEXT_SEPARATOR } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { selectIslandTime } from '../../store/deviceStatus.slice';
import { useAppSelector } from '../../store/hooks';
import { AppText } from '../AppText';
import { describeOpenStatus } from './describeOpenStatus';

interface OpenStatusTextProps {
  schedule: Schedule;
  /** Shows the status at a picked time in place of the current one. */
  at?: IslandTime;
  /** Appended after the status, such as a distance. */
  suffix?: string;
  variant?: 'caption' | 'body';
}

/** "Open · until 23:30", updated each minute. */
export function OpenStatusText({
  schedule,
  at,
  suffix,
  variant = 'caption',
}: OpenStatusTextProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useAppSelector(selectIslandTime);
  const status = getOpenStatus(schedule, at ?? now);
  const { label, color, detail } = describeOpenStatus(status, { today: now.date, t, formatters });
  const remainder = joinTextParts([detail, suffix]);

  return (
    <AppText variant={variant} color="textMuted">
      <AppText variant={color === 'textMuted' ? variant : `${variant}Strong`} color={color}>
        {label}
      </AppText>
      {remainder && TEXT_SEPARATOR + remainder}
    </AppText>
  );
}
