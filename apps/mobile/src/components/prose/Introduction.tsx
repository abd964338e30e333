import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';

/** Opens a page in the guide's own voice. */
export function Introduction({ headline, text }: { headline: string; text: string }): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="serifHeading">
        {headline}
      </AppText>
      <AppText color="textMuted">{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, marginBottom: SPACING.xs },
});
