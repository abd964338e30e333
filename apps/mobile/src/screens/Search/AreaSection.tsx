import type { AreaSummary } from '@kerasma/shared';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/controls/ListRow';
import { useSearchLabels } from '../../components/search/useSearchLabels';
import { RowSection } from './RowSection';

interface AreaSectionProps {
  title: string;
  areas: AreaSummary[];
  onSelect: (summary: AreaSummary, name: string) => void;
}

export function AreaSection({ title, areas, onSelect }: AreaSectionProps): ReactElement {
  const { formatArea, formatAreaDetails } = useSearchLabels();

  return (
    <RowSection title={title}>
      {areas.map(summary => (
        <ListRow
          key={`${summary.region}/${summary.area}`}
          icon="pin"
          label={formatArea(summary)}
          description={formatAreaDetails(summary)}
          onPress={() => onSelect(summary, formatArea(summary))}
        />
      ))}
    </RowSection>
  );
}
