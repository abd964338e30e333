import { buildTextIndexSlice, type CatalogIndex } from '@kerasma/shared';
import { useEffect, useState } from 'react';
import { selectCatalogIndex } from '../../store/catalog/catalog.selectors';
import { useAppSelector } from '../../store/hooks';

const MAX_TASK_DURATION_MS = 8;

/** Builds the text index between frames. A text search before it is built would block until it is. */
export function useIsTextIndexBuilt(): boolean {
  const catalogIndex = useAppSelector(selectCatalogIndex);
  const [builtIndex, setBuiltIndex] = useState<CatalogIndex>();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function buildSlices(): void {
      const deadlineMs = Date.now() + MAX_TASK_DURATION_MS;
      while (Date.now() < deadlineMs) {
        if (buildTextIndexSlice(catalogIndex)) return setBuiltIndex(catalogIndex);
      }
      timer = setTimeout(buildSlices, 0);
    }
    buildSlices();
    return () => clearTimeout(timer);
  }, [catalogIndex]);

  return builtIndex === catalogIndex;
}
