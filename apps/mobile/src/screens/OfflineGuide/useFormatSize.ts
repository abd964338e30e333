import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';

const BYTES_PER_MEGABYTE = 1_000_000;
const MEGABYTES_PER_GIGABYTE = 1000;
const MIN_MEGABYTES = 0.1;

/** Returns a function that formats bytes as "4.2 MB", "86 MB" or "1.3 GB". */
export function useFormatSize(): (sizeBytes: number) => string {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();

  return sizeBytes => {
    const megabytes = Math.max(sizeBytes / BYTES_PER_MEGABYTE, MIN_MEGABYTES);
    return megabytes < MEGABYTES_PER_GIGABYTE
      ? t('offlineGuide.size.megabytes', { value: formatNumber(megabytes, megabytes < 10 ? 1 : 0) })
      : t('offlineGuide.size.gigabytes', { value: formatNumber(megabytes / MEGABYTES_PER_GIGABYTE, 1) });
  };
}
