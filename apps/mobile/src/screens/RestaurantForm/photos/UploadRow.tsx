import type { ApiErrorCode } from '@kerasma/shared';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { describeFailure, hasErrorCode, type ApiFailure } from '../../../api/ApiFailure';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/controls/IconButton';
import { ProgressBar } from '../../../components/feedback/ProgressBar';
import { Icon } from '../../../components/Icon';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import type { PhotoUpload } from './usePhotoUploads';

/** Sending the same file again would get the same answer. */
const FILE_REFUSAL_CODES: ApiErrorCode[] = ['payloadTooLarge', 'imageTooLarge', 'notAnImage'];

interface UploadRowProps {
  upload: PhotoUpload;
  onRetry: () => void;
  onRemove: () => void;
}

function describeUploadFailure(failure: ApiFailure, t: TFunction): string {
  if (hasErrorCode(failure, 'payloadTooLarge')) return t('restaurantForm.photos.tooLarge');
  const { title, message } = describeFailure(failure, t);
  return failure.kind === 'refused' ? message : title;
}

export function UploadRow({
  upload: { file, progress, failure },
  onRetry,
  onRemove,
}: UploadRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = file;
  const isFileRefused = FILE_REFUSAL_CODES.some(code => hasErrorCode(failure, code));

  function renderStatus(): ReactElement {
    if (failure) {
      return (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {describeUploadFailure(failure, t)}
        </AppText>
      );
    }
    if (progress === undefined) {
      return (
        <AppText variant="caption" color="textMuted">
          {t('restaurantForm.photos.waiting')}
        </AppText>
      );
    }
    return (
      <View style={styles.progress}>
        <ProgressBar fraction={progress} label={t('restaurantForm.photos.uploading', { name })} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.thumbnail, isFileRefused && styles.refused]}>
        {isFileRefused ? (
          <Icon name="warning" color="danger" />
        ) : (
          <Image source={{ uri: file.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        {renderStatus()}
      </View>
      {failure && !isFileRefused && (
        <IconButton
          icon="refresh"
          variant="tinted"
          diameter={32}
          iconSize={14}
          label={t('restaurantForm.photos.retry', { name })}
          onPress={onRetry}
        />
      )}
      <IconButton
        icon="clear"
        color="textMuted"
        label={t('restaurantForm.photos.cancel', { name })}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm, paddingVertical: 10 },
  thumbnail: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.input,
    backgroundColor: colors.control,
  },
  refused: { backgroundColor: colors.dangerTint },
  texts: { flex: 1, gap: 2, marginLeft: SPACING.md, marginRight: SPACING.xs },
  progress: { paddingVertical: 6 },
}));
