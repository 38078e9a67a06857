import FileDown from 'lucide-react-native/icons/file-down';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import Route from 'lucide-react-native/icons/route';
import Turtle from 'lucide-react-native/icons/turtle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';

const SOURCES = [
  { name: 'own', icon: Route, iconColor: 'yellow' },
  { name: 'herpTracker', icon: Turtle, iconColor: 'green' },
  { name: 'other', icon: Globe, iconColor: 'teal' },
] as const;

export function ImportStartStep({ onChooseFile }: { onChooseFile: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('import.title')}
      footer={<Button icon={FolderOpen} label={t('import.choose.action')} onPress={onChooseFile} />}
    >
      <EmptyState
        icon={FileDown}
        title={t('import.choose.title')}
        message={t('import.choose.message')}
      />
      <SectionHeader title={t('import.choose.sourcesTitle')} />
      <RowGroup>
        {SOURCES.map(({ name, icon, iconColor }) => (
          <Row
            key={name}
            icon={icon}
            iconColor={iconColor}
            title={t(`import.choose.${name}.title`)}
            subtitle={t(`import.choose.${name}.detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
