import { MAX_QUERY_LENGTH } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchFieldProps extends InputBoxProps {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <InputBox
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={1.4}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="search" color="textMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="clear"
            label={t('common.clear')}
            color="textMuted"
            iconSize={16}
            onPress={() => props.onChangeText('')}
            style={styles.clear}
          />
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clear: { marginRight: -SPACING.md },
});
