import type { IslandTime } from '@kerasma/shared';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIslandTime } from '../../../store/deviceStatus.slice';
import { useAppSelector } from '../../../store/hooks';
import { SPACING } from '../../../theme';
import { Button } from '../../controls/Button';
import { ButtonRow } from '../../controls/ButtonRow';
import { ListRow } from '../../controls/ListRow';
import { DateTimeField } from '../../forms/DateTimeField';
import { Field } from '../../forms/Field';
import { Divider } from '../../layout/Divider';
import { getNextDinnerTime, hasTimePassed, listQuickTimes } from './quickTimes';

interface TimePickerProps {
  pickedTime: IslandTime | undefined;
  /** Called without a time to remove the picked one. */
  onPick: (islandTime: IslandTime | undefined) => void;
}

export function TimePicker({ pickedTime, onPick }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const now = useAppSelector(selectIslandTime);
  const [draft, setDraft] = useState(pickedTime ?? getNextDinnerTime(now));
  const hasPassed = hasTimePassed(draft, now);

  return (
    <>
      {listQuickTimes(now).map(({ name, icon, islandTime }) => (
        <Fragment key={name}>
          <ListRow
            icon={icon}
            label={t(`search.time.${name}`)}
            value={islandTime.time}
            onPress={() => onPick(islandTime)}
          />
          <Divider />
        </Fragment>
      ))}
      <Field error={hasPassed ? t('search.time.hasPassed') : undefined} style={styles.customTime}>
        <View style={styles.fields}>
          <DateTimeField
            mode="date"
            label={t('search.time.date')}
            value={draft.date}
            minimumDate={now.date}
            onChange={date => setDraft({ ...draft, date })}
            style={styles.field}
          />
          <DateTimeField
            mode="time"
            label={t('search.time.time')}
            value={draft.time}
            onChange={time => setDraft({ ...draft, time })}
            style={styles.field}
          />
        </View>
      </Field>
      <ButtonRow>
        {pickedTime && (
          <Button variant="neutral" label={t('search.time.clear')} onPress={() => onPick(undefined)} />
        )}
        <Button label={t('search.time.apply')} disabled={hasPassed} onPress={() => onPick(draft)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  customTime: { marginVertical: SPACING.lg },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, maxWidth: '100%' },
});
