import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/controls/Touchable';
import { useShowToast } from '../../components/feedback/Toast';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useSheet } from '../../components/sheets/useSheet';
import { useAppNavigation } from '../../navigation/routes';
import { selectHasUnsavedChanges } from '../../store/editorDrafts.slice';
import type { EditConflict, OpenedDraft } from '../../store/editorDrafts/draftThunks';
import type { FormFieldName } from '../../store/editorDrafts/formValues';
import { useAppSelector } from '../../store/hooks';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { BasicsFields } from './BasicsFields';
import { ConflictSheet } from './conflict/ConflictSheet';
import { DeleteDraftButton } from './DeleteDraftButton';
import { ScrollRequestContext, type ScrollRequest } from './fields/ScrollRequestContext';
import { TabScrollView } from './fields/TabScrollView';
import { FormActions } from './FormActions';
import { FormNotices } from './FormNotices';
import { TAB_BY_FIELD, type FormTab } from './formTabs';
import { FormTabStrip } from './FormTabStrip';
import { ClosuresField } from './hours/ClosuresField';
import { HoursField } from './hours/HoursField';
import { SeasonField } from './hours/SeasonField';
import { LeaveGuard } from './LeaveGuard';
import { LocationFields } from './LocationFields';
import { MenuTab } from './menu/MenuTab';
import { PhotoField } from './photos/PhotoField';
import { usePhotoUploads } from './photos/usePhotoUploads';
import { useRestaurantEditor } from './useRestaurantEditor';

export function RestaurantForm({ openedDraft }: { openedDraft: OpenedDraft }): ReactElement {
  const { restaurantId, dinerNote } = openedDraft.draft;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const hasChanges = useAppSelector(state => selectHasUnsavedChanges(state, restaurantId));
  const [tab, setTab] = useState<FormTab>('basics');
  const [scrollRequest, setScrollRequest] = useState<ScrollRequest>();
  const [conflict, setConflict] = useState<EditConflict>();
  const conflictSheet = useSheet();

  const [isRestored, setIsRestored] = useState(openedDraft.isRestored);
  if (isRestored && !hasChanges) setIsRestored(false);

  // LeaveGuard must have unmounted before the screen closes.
  const [isDeleted, setIsDeleted] = useState(false);
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const editor = useRestaurantEditor(openedDraft.draft, {
    onRefused: showField,
    onDeleted: () => setIsDeleted(true),
    onConflict(foundConflict) {
      setConflict(foundConflict);
      conflictSheet.open();
    },
  });
  const { form } = editor;
  const photoUploads = usePhotoUploads((fieldName, url) =>
    form.setValue(fieldName, [...form.getValues(fieldName), url], { shouldValidate: true }),
  );

  function selectTab(selectedTab: FormTab): void {
    setTab(selectedTab);
    setScrollRequest(undefined);
  }

  function showField(fieldName: FormFieldName): void {
    setTab(TAB_BY_FIELD[fieldName]);
    setScrollRequest({ fieldName });
  }

  function publishRestaurant(): void {
    const runningUpload = photoUploads.uploads.find(upload => !upload.failure);
    if (!runningUpload) return editor.submitForm('publish');
    showField(runningUpload.fieldName);
    showToast({ message: t('restaurantForm.waitForUploads') });
  }

  function openPreview(): void {
    Keyboard.dismiss();
    navigation.navigate('RestaurantPreview', { draftKey: restaurantId });
  }

  const notices = (
    <FormNotices
      note={dinerNote}
      isRestored={isRestored}
      hasFailed={!!editor.failure}
      onDiscard={editor.discardChanges}
    />
  );

  return (
    <FormProvider {...form}>
      <ScreenHeader title={t(editor.status ? 'restaurantForm.editTitle' : 'restaurantForm.newTitle')}>
        <Touchable onPress={openPreview} style={styles.preview}>
          <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t('restaurantForm.preview.title')}
          </AppText>
        </Touchable>
      </ScreenHeader>
      <FormTabStrip
        tab={tab}
        submitAction={editor.submitAction}
        shownField={scrollRequest?.fieldName}
        onTabChange={selectTab}
        onShowField={showField}
      />
      <ScrollRequestContext value={scrollRequest}>
        {tab === 'menu' ? (
          <MenuTab notices={notices} />
        ) : (
          <TabScrollView key={tab}>
            {notices}
            {tab === 'basics' && <BasicsFields />}
            {tab === 'basics' && editor.status === 'draft' && <DeleteDraftButton editor={editor} />}
            {tab === 'location' && <LocationFields />}
            {tab === 'hours' && (
              <>
                <SeasonField />
                <HoursField />
                <ClosuresField />
              </>
            )}
            {tab === 'photos' && (
              <>
                <PhotoField name="photoUrls" photoUploads={photoUploads} />
                <PhotoField name="menuImageUrls" photoUploads={photoUploads} />
              </>
            )}
          </TabScrollView>
        )}
      </ScrollRequestContext>
      <FormActions editor={editor} hasChanges={hasChanges} onPublish={publishRestaurant} />
      {!isDeleted && (
        <LeaveGuard
          hasChanges={hasChanges}
          hasUploads={photoUploads.uploads.length > 0}
          onDiscard={editor.discardChanges}
        />
      )}
      {conflict && (
        <ConflictSheet
          key={conflict.remoteVersion.rowVersion}
          controller={conflictSheet}
          conflict={conflict}
          confirmLabel={t(`restaurantForm.conflict.${editor.submitAction ?? 'save'}`)}
          onResolve={remoteFieldNames => editor.resolveConflict(conflict, remoteFieldNames)}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  preview: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
