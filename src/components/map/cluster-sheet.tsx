import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FindRow } from '@/components/find/find-row';
import { RowGroup, RowGroupItem } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import type { MapFind } from '@/domain/map-markers';

/** A longer list takes the full height and recycles its rows. */
const MAX_PLAIN_ROW_COUNT = 8;

interface ClusterSheetProps {
  isVisible: boolean;
  finds: readonly MapFind[];
  onFindPress: (findId: string) => void;
  onClose: () => void;
}

/** Lists the finds of a marker that zooming cannot separate. */
export function ClusterSheet({
  isVisible,
  finds,
  onFindPress,
  onClose,
}: ClusterSheetProps): ReactNode {
  const { t } = useTranslation();
  const isShort = finds.length <= MAX_PLAIN_ROW_COUNT;

  function handleFindPress(findId: string): void {
    onClose();
    onFindPress(findId);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('map.clusterTitle')}
      subtitle={t('common.counts.finds', { count: finds.length })}
      isScrollable={isShort}
      onClose={onClose}
    >
      {isShort ? (
        <RowGroup>
          {finds.map((find) => (
            <FindRow key={find.id} find={find} onPress={() => handleFindPress(find.id)} />
          ))}
        </RowGroup>
      ) : (
        <FlashList
          data={finds}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ padding: SPACING.lg }}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === finds.length - 1}>
              <FindRow find={item} onPress={() => handleFindPress(item.id)} />
            </RowGroupItem>
          )}
        />
      )}
    </Sheet>
  );
}
