import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScientificName } from '@/components/species/scientific-name';
import { SpeciesIcon } from '@/components/species/species-icon';
import { Row } from '@/components/ui/row';
import { RowGroup, RowGroupItem } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/theme';
import type { MapFind } from '@/domain/map-markers';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';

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
  const getLocalName = useLocalName();
  const { formatTime } = useFormatters();
  const isShort = finds.length <= MAX_PLAIN_ROW_COUNT;

  const renderRow = (find: MapFind): ReactElement => (
    <Row
      leading={<SpeciesIcon speciesId={find.speciesId} />}
      title={getLocalName(find.speciesId)}
      subtitle={<ScientificName taxon={find} />}
      trailing={`×${find.abundance} · ${formatTime(find.observedAt)}`}
      onPress={() => {
        onClose();
        onFindPress(find.id);
      }}
    />
  );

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
            <Fragment key={find.id}>{renderRow(find)}</Fragment>
          ))}
        </RowGroup>
      ) : (
        <FlashList
          data={finds}
          keyExtractor={({ id }) => id}
          contentContainerStyle={{ padding: SPACING.lg }}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === finds.length - 1}>
              {renderRow(item)}
            </RowGroupItem>
          )}
        />
      )}
    </Sheet>
  );
}
