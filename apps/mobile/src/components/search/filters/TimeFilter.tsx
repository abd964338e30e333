import { getIslandInstant, getIslandTime, type IslandTime } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../controls/Chip';
import { Sheet } from '../../sheets/Sheet';
import { useSheet } from '../../sheets/useSheet';
import { addFilterCriterion, type FilterProps } from '../filterEdits';
import { useSearchLabels } from '../useSearchLabels';
import { TimePicker } from './TimePicker';

/** The "Pick a time" chip and its sheet. */
export function TimeFilter({ filter, onFilterChange }: FilterProps): ReactElement {
  const { t } = useTranslation();
  const { formatCriterion } = useSearchLabels();
  const sheet = useSheet();
  const { openAt } = filter;

  function applyTime(islandTime: IslandTime | undefined): void {
    onFilterChange(
      islandTime
        ? addFilterCriterion(filter, { kind: 'openAt', openAt: getIslandInstant(islandTime).toISOString() })
        : { ...filter, openAt: undefined },
    );
    sheet.close();
  }

  return (
    <>
      <Chip
        role="button"
        label={openAt ? formatCriterion({ kind: 'openAt', openAt }) : t('search.time.title')}
        icon={openAt ? 'clock' : undefined}
        isSelected={!!openAt}
        onPress={sheet.open}
      />
      <Sheet controller={sheet} title={t('search.time.title')}>
        <TimePicker pickedTime={openAt ? getIslandTime(new Date(openAt)) : undefined} onPick={applyTime} />
      </Sheet>
    </>
  );
}
