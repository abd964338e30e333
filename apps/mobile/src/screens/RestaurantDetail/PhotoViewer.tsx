import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';
import { ApiBaseUrlContext } from '../../api/ApiBaseUrlContext';
import { IconButton } from '../../components/controls/IconButton';
import { OfflineBanner } from '../../components/feedback/OfflineBanner';
import { useDeviceServices } from '../../device/DeviceServicesContext';
import { useAppSelector } from '../../store/hooks';
import { selectPhotoUri } from '../../store/photoUri.selectors';
import { HEADER_HEIGHT, SCREEN_MARGIN, SPACING } from '../../theme';
import { PhotoCounter } from './PhotoCounter';

interface PhotoViewerProps {
  urls: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the screen for as long as it is mounted. */
export function PhotoViewer({ urls, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { ImageViewer } = useDeviceServices().components;
  const insets = useSafeAreaInsets();
  const apiBaseUrl = use(ApiBaseUrlContext);
  const uris = useAppSelector(
    state => urls.map(url => selectPhotoUri(state, { apiBaseUrl, url, size: 'full' })),
    shallowEqual,
  );

  return (
    <ImageViewer
      isVisible
      uris={uris}
      initialIndex={initialIndex}
      onClose={onClose}
      renderHeader={index => (
        <View style={{ paddingTop: insets.top }}>
          <View style={styles.bar}>
            <IconButton icon="close" label={t('common.close')} variant="onPhoto" onPress={onClose} />
            <PhotoCounter index={index} total={urls.length} />
          </View>
          {uris[index]?.startsWith(apiBaseUrl) && (
            <OfflineBanner message={t('detail.photoNotStored')} style={styles.banner} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  banner: { margin: SCREEN_MARGIN },
});
