import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { Row, type RowProps } from './row';
import { RowGroup } from './row-group';
import { Sheet } from './sheet';

export interface MenuAction extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDestructive'
> {
  onPress: () => void;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
}

/** A "more" button and the sheet of actions that it opens. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        label={t('common.actions.more')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <RowGroup>
          {actions.map((action) => (
            <Row
              key={action.title}
              {...action}
              onPress={() => {
                setIsOpen(false);
                action.onPress();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
