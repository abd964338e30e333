import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import { selectIslandPosition } from '../../store/location.slice';
import { SPACING } from '../../theme';

const RESTING_DEGREES = 14;
const ROCKING_DEGREES = [-14, 24, -6, RESTING_DEGREES];

interface ShakePromptProps {
  /** False while the first sync runs. */
  isReady: boolean;
  onSurprise: () => void;
}

export function ShakePrompt({ isReady, onSurprise }: ShakePromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShakeEnabled = useAppSelector(state => state.settings.isShakeEnabled);
  const hasPosition = useAppSelector(state => selectIslandPosition(state) !== undefined);

  return (
    <>
      <View style={styles.prompt}>
        {isShakeEnabled && <RockingPhone />}
        <View style={styles.texts}>
          <AppText variant="heading" color="white">
            {t(isShakeEnabled ? 'discover.shakeTitle' : 'discover.shakeOffTitle')}
          </AppText>
          <AppText color="white">{t(hasPosition ? 'discover.pickNearby' : 'discover.pickAnywhere')}</AppText>
        </View>
      </View>
      <ButtonRow>
        <Button icon="shuffle" label={t('discover.surpriseMe')} isBusy={!isReady} onPress={onSurprise} />
        <Button
          icon="locate"
          label={t('discover.nearby')}
          variant="onPhoto"
          onPress={() => navigation.navigate('Nearby')}
        />
      </ButtonRow>
    </>
  );
}

function RockingPhone(): ReactElement {
  const degrees = useSharedValue(RESTING_DEGREES);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    const swings = ROCKING_DEGREES.map(target => withTiming(target, { duration: 120 }));
    degrees.set(withDelay(500, withSequence(...swings)));
  }, [degrees]);

  return (
    <Animated.View style={rotationStyle}>
      <Icon name="phone" size={38} color="white" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1 },
});
