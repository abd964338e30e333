import { CUISINES, PRICE_LEVELS, REGIONS, type LockedFilters } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/controls/Chip';
import { ChipScroller } from '../../../components/controls/ChipGroup';
import { formatPriceLevel } from '../../../i18n/formatters';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { drawWithLockedFilters } from '../../../store/randomPick.slice';
import { SCREEN_MARGIN, SPACING } from '../../../theme';

const LOCK_NAMES = ['region', 'cuisine', 'priceLevel'] as const;
type LockName = (typeof LOCK_NAMES)[number];

function listLockOptions(
  lockName: LockName,
  t: TFunction,
): { value: LockedFilters[LockName]; label: string }[] {
  switch (lockName) {
    case 'region':
      return REGIONS.map(value => ({ value, label: t(`regions.${value}`) }));
    case 'cuisine':
      return CUISINES.map(value => ({ value, label: t(`cuisines.${value}`) }));
    case 'priceLevel':
      return PRICE_LEVELS.map(value => ({ value, label: formatPriceLevel(value) }));
  }
}

/** One chip per lock. Pressing one replaces the line with that lock's values. */
export function LockedFilterChips(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lockedFilters = useAppSelector(state => state.randomPick.lockedFilters);
  const [editedLockName, setEditedLockName] = useState<LockName>();

  function renderLock(lockName: LockName): ReactElement {
    const name = t(`randomPick.locks.${lockName}`);
    const value = listLockOptions(lockName, t).find(
      option => option.value === lockedFilters[lockName],
    )?.label;
    return (
      <Chip
        key={lockName}
        role="button"
        icon={value ? 'lock' : 'unlock'}
        label={value ?? name}
        aria-label={
          value ? t('randomPick.lockedLabel', { name, value }) : t('randomPick.lockLabel', { name })
        }
        isSelected={!!value}
        onPress={() => setEditedLockName(lockName)}
      />
    );
  }

  function renderOptions(lockName: LockName): ReactElement[] {
    return [{ value: undefined, label: t('randomPick.any') }, ...listLockOptions(lockName, t)].map(
      ({ value, label }) => (
        <Chip
          key={label}
          role="radio"
          label={label}
          isSelected={value === lockedFilters[lockName]}
          onPress={() => {
            setEditedLockName(undefined);
            if (value !== lockedFilters[lockName])
              dispatch(drawWithLockedFilters({ ...lockedFilters, [lockName]: value }));
          }}
        />
      ),
    );
  }

  return (
    <View style={styles.chips}>
      <ChipScroller key={editedLockName}>
        {editedLockName ? renderOptions(editedLockName) : LOCK_NAMES.map(renderLock)}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { marginTop: SPACING.sm, marginHorizontal: -SCREEN_MARGIN },
});
