import { MAX_PHOTOS_PER_RESTAURANT } from '@kerasma/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/controls/Button';
import { useShowToast } from '../../../components/feedback/Toast';
import { RowGroup } from '../../../components/layout/RowGroup';
import { OptionSheet, type SheetOption } from '../../../components/sheets/OptionSheet';
import { useSheet } from '../../../components/sheets/useSheet';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { FieldSection } from '../fields/FieldSection';
import { useFormField } from '../fields/useFormField';
import { insertItem, moveItem, removeItem } from '../listEdits';
import { PhotoGrid } from './PhotoGrid';
import { UploadRow } from './UploadRow';
import type { PhotoFieldName, PhotoUploads } from './usePhotoUploads';

type PhotoAction = 'makeCover' | 'moveEarlier' | 'moveLater' | 'remove';

export function PhotoField({
  name,
  photoUploads,
}: {
  name: PhotoFieldName;
  photoUploads: PhotoUploads;
}): ReactElement {
  const { t } = useTranslation();
  const { pickers } = useDeviceServices();
  const showToast = useShowToast();
  const { value, updateValue, getError } = useFormField(name, t('restaurantForm.required.photoUrls'));
  const actionSheet = useSheet();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const uploads = photoUploads.uploads.filter(upload => upload.fieldName === name);
  const remainingCount = MAX_PHOTOS_PER_RESTAURANT - value.length - uploads.length;

  async function pickPhotos(): Promise<void> {
    try {
      photoUploads.addFiles(name, await pickers.pickPhotos(remainingCount));
    } catch {
      showToast({ message: t('restaurantForm.photos.pickerFailed') });
    }
  }

  function listActions(): SheetOption<PhotoAction>[] {
    const actions: SheetOption<PhotoAction>[] = [];
    if (selectedIndex > 0 && name === 'photoUrls') {
      actions.push({ value: 'makeCover', icon: 'star', label: t('restaurantForm.photos.makeCover') });
    }
    if (selectedIndex > 0) {
      actions.push({ value: 'moveEarlier', icon: 'arrowUp', label: t('restaurantForm.photos.moveEarlier') });
    }
    if (selectedIndex < value.length - 1) {
      actions.push({ value: 'moveLater', icon: 'arrowDown', label: t('restaurantForm.photos.moveLater') });
    }
    return [...actions, { value: 'remove', icon: 'trash', label: t('common.remove'), isDestructive: true }];
  }

  function removeSelectedPhoto(): void {
    const url = value[selectedIndex];
    if (!url) return;
    updateValue(urls => removeItem(urls, selectedIndex));
    showToast({
      message: t('restaurantForm.photos.removed'),
      action: {
        label: t('common.undo'),
        onPress: () => updateValue(urls => insertItem(urls, selectedIndex, url)),
      },
    });
  }

  function runAction(action: PhotoAction): void {
    if (action === 'remove') return removeSelectedPhoto();
    const toIndex = { makeCover: 0, moveEarlier: selectedIndex - 1, moveLater: selectedIndex + 1 }[action];
    updateValue(urls => moveItem(urls, selectedIndex, toIndex));
  }

  return (
    <FieldSection
      name={name}
      hint={t(`restaurantForm.photos.hint.${name}`)}
      error={getError()}
      accessory={
        <AppText variant="caption" color="textMuted">
          {value.length} / {MAX_PHOTOS_PER_RESTAURANT}
        </AppText>
      }
    >
      {value.length > 0 && (
        <PhotoGrid
          fieldName={name}
          urls={value}
          onPress={index => {
            setSelectedIndex(index);
            actionSheet.open();
          }}
        />
      )}
      {uploads.length > 0 && (
        <RowGroup>
          {uploads.map(upload => (
            <UploadRow
              key={upload.id}
              upload={upload}
              onRetry={() => photoUploads.retryUpload(upload)}
              onRemove={() => photoUploads.removeUpload(upload)}
            />
          ))}
        </RowGroup>
      )}
      <Button
        icon={name === 'photoUrls' ? 'camera' : 'image'}
        variant="tinted"
        label={t(`restaurantForm.photos.add.${name}`)}
        disabled={remainingCount <= 0}
        onPress={() => void pickPhotos()}
      />
      <OptionSheet
        controller={actionSheet}
        title={t(`restaurantForm.photos.item.${name}`, { number: selectedIndex + 1 })}
        options={listActions()}
        onSelect={runAction}
      />
    </FieldSection>
  );
}
