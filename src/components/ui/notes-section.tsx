import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Card } from './card';
import { SectionHeader } from './section-header';
import { Text } from './text';

const MAX_UNCOLLAPSED_LENGTH = 500;
const COLLAPSED_LINE_COUNT = 6;

/** Long notes start collapsed, so that the sections below stay within reach. */
export function NotesSection({ notes }: { notes: string }): ReactNode {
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
            label={t('common.actions.readAll')}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </>
  );
}
