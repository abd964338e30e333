import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { BottomBar } from '../../components/layout/BottomBar';
import { Screen } from '../../components/layout/Screen';
import { joinTextParts } from '../../i18n/formatters';
import type { ScreenProps } from '../../navigation/routes';
import { selectEditorDraft } from '../../store/editorDrafts.slice';
import { useAppSelector } from '../../store/hooks';
import { RestaurantDetailView } from '../RestaurantDetail/RestaurantDetailView';
import { buildPreview } from './buildPreview';

export function RestaurantPreviewScreen({ route }: ScreenProps<'RestaurantPreview'>): ReactElement | null {
  const { t } = useTranslation();
  const draft = useAppSelector(state => selectEditorDraft(state, route.params.draftKey));
  const preview = useMemo(() => draft && buildPreview(draft, t('restaurantForm.newTitle')), [draft, t]);
  // The form underneath keeps its draft in the store for as long as it is open.
  if (!preview) return null;

  const fields = joinTextParts(preview.invalidFields.map(name => t(`restaurantForm.fields.${name}`)));
  return (
    <Screen isEdgeToEdge>
      <RestaurantDetailView restaurant={preview.restaurant} isPreview />
      <BottomBar>
        {fields ? (
          <Banner
            icon="warning"
            tone="warning"
            title={t('restaurantForm.preview.incomplete')}
            message={t('restaurantForm.preview.incompleteMessage', { fields })}
          />
        ) : (
          <Banner icon="eye" tone="accent" title={t('restaurantForm.preview.complete')} />
        )}
      </BottomBar>
    </Screen>
  );
}
