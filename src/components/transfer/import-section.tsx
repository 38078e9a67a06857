import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SectionHeader } from '@/components/ui/section-header';
import { useFormatters } from '@/hooks/use-formatters';

const PAGE_SIZE = 20;

interface ImportSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item, index: number) => ReactNode;
}

/** Lists `items` a page at a time, since a file can have thousands. Renders nothing without any. */
export function ImportSection<Item>({
  title,
  items,
  renderRow,
}: ImportSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} count={formatNumber(items.length)} />
      <RowGroup>{items.slice(0, visibleCount).map(renderRow)}</RowGroup>
      {visibleCount < items.length && (
        <Button
          variant="quiet"
          label={t('import.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
