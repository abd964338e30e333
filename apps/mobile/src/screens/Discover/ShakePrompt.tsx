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
import { selectIslandPosition, selectPosition } from '../../store/location.slice';
import type { RootState } from '../../store/store';
import { SPACING } from '../../theme';

const RESTING_DEGREES = 14;
const KEYFRAME_DEGREES = [-14, 24, -6, RESTING_DEGREES];

function selectSubtitleKey(state: RootState): 'pickNearby' | 'pickForTrip' | 'pickAnywhere' {
  if (selectIslandPosition(state)) return 'pickNearby';
  // Away from Crete the pool is empty, so the draw may be a closed restaurant.
  return selectPosition(state) ? 'pickForTrip' : 'pickAnywhere';
}

interface ShakePromptProps {
  /** False while the first sync runs. */
  isReady: boolean;
  onRandomPick: () => void;
}

export function ShakePrompt({ isReady, onRandomPick }: ShakePromptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isShakeEnabled = useAppSelector(state => state.settings.isShakeEnabled);
  const subtitleKey = useAppSelector(selectSubtitleKey);

  return (
    <>
      <View style={styles.prompt}>
        {isShakeEnabled && <AnimatedPhoneIcon />}
        <View style={styles.texts}>
          <AppText variant="heading" color="white">
            {t(isShakeEnabled ? 'discover.shakeTitle' : 'discover.shakeOffTitle')}
          </AppText>
          <AppText color="white">{t(`discover.${subtitleKey}`)}</AppText>
        </View>
      </View>
      <ButtonRow>
        <Button icon="shuffle" label={t('discover.surpriseMe')} isBusy={!isReady} onPress={onRandomPick} />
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

function AnimatedPhoneIcon(): ReactElement {
  const degrees = useSharedValue(RESTING_DEGREES);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    const keyframes = KEYFRAME_DEGREES.map(target => withTiming(target, { duration: 120 }));
    degrees.set(withDelay(500, withSequence(...keyframes)));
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
