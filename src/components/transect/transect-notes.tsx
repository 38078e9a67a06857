import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';

const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

/** Long notes start collapsed, so that the finds stay within reach. */
export function TransectNotes({ notes }: { notes: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && notes.length > MAX_UNCOLLAPSED_LENGTH;
  return (
    <>
      <SectionHeader title={t('fields.label.notes')} />
      <Card>
        <Text
          variant="subhead"
          selectable={!isCollapsed}
          numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
        >
          {notes}
        </Text>
        {isCollapsed && (
          <Button
            variant="quiet"
            label={t('transect.readAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
