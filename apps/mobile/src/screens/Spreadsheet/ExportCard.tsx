import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPORT_FORMATS, getExportFailure, shareExport, type ExportFormat } from '../../api/spreadsheet.api';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { useShowToast } from '../../components/feedback/Toast';
import { useShowFailure } from '../../hooks/useShowFailure';
import { useAppDispatch } from '../../store/hooks';
import { TransferCard } from './TransferCard';

export function ExportCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const showFailure = useShowFailure();
  const [pendingFormat, setPendingFormat] = useState<ExportFormat>();

  async function exportGuide(format: ExportFormat): Promise<void> {
    setPendingFormat(format);
    try {
      await dispatch(shareExport(format));
    } catch (error) {
      const failure = getExportFailure(error);
      if (failure) showFailure(failure);
      else showToast({ message: t('editor.spreadsheet.exportFailed') });
    } finally {
      setPendingFormat(undefined);
    }
  }

  return (
    <TransferCard
      icon="fileExport"
      title={t('editor.spreadsheet.exportTitle')}
      message={t('editor.spreadsheet.exportMessage')}
    >
      <ButtonRow>
        {EXPORT_FORMATS.map(format => (
          <Button
            key={format}
            label={t(`editor.spreadsheet.formats.${format}`)}
            variant="tinted"
            icon="share"
            isBusy={format === pendingFormat}
            disabled={!!pendingFormat && format !== pendingFormat}
            onPress={() => void exportGuide(format)}
          />
        ))}
      </ButtonRow>
    </TransferCard>
  );
}
