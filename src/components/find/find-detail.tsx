import { router } from 'expo-router';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScientificName } from '@/components/species/scientific-name';
import { VenomousBadge } from '@/components/species/venomous-badge';
import { ActionMenu, type MenuAction } from '@/components/ui/action-menu';
import { Button } from '@/components/ui/button';
import { NotesSection } from '@/components/ui/notes-section';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { Find } from '@/domain/find';
import { MAX_PHOTOS_PER_FIND } from '@/domain/photo';
import { UNKNOWN_SPECIES_ID } from '@/domain/taxon';
import type { FindDetailActions } from '@/hooks/use-find-detail';
import { useFormatters } from '@/hooks/use-formatters';
import { useLocalName } from '@/hooks/use-local-name';
import { usePhotoBrowser } from '@/hooks/use-photo-browser';
import type { FindDetail } from '@/operations/finds/find-queries';

import { FindFieldCard, FindLocation, FindStatBoxes } from './find-facts';
import { PhotoHero, SpeciesHero } from './find-hero';
import { PhotoSources } from './photo-sources';
import { PhotoViewer } from './photo-viewer';

interface FindDetailScreenProps extends FindDetailActions {
  detail: FindDetail;
}

export function FindDetailScreen({
  detail,
  photoControls,
  deletePhoto,
  deleteFind,
}: FindDetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const getLocalName = useLocalName();
  const { find, photos, transect } = detail;
  const browser = usePhotoBrowser(photos.length);
  const currentPhoto = photos[browser.index];
  const openForm = (): void => router.navigate(`/find/${find.id}/edit`);

  const menuActions: MenuAction[] = [
    ...(currentPhoto
      ? [
          {
            title: t('find.photos.delete'),
            subtitle: t('find.photos.position', {
              number: browser.index + 1,
              total: photos.length,
            }),
            icon: ImageMinus,
            onPress: () => deletePhoto(currentPhoto.id),
          },
        ]
      : []),
    {
      title: t('find.detail.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteFind(detail),
    },
  ];

  return (
    <Screen
      kind="hero"
      title={getLocalName(find.speciesId)}
      actions={<ActionMenu title={t('find.detail.title')} actions={menuActions} />}
      footer={
        <Button
          icon={Pencil}
          label={t('common.actions.edit')}
          disabled={photoControls.batch?.isRunning}
          onPress={openForm}
        />
      }
    >
      {currentPhoto ? (
        <PhotoHero photos={photos} browser={browser} />
      ) : (
        <SpeciesHero speciesId={find.speciesId} />
      )}
      <FindHeading find={find} />
      {find.speciesId === UNKNOWN_SPECIES_ID && (
        <Notice
          tone="warning"
          message={t('find.detail.unknownSpecies')}
          action={{ label: t('find.detail.identify'), onPress: openForm }}
        />
      )}
      <FindStatBoxes find={find} />
      <SectionHeader title={t('find.detail.details')} />
      <FindFieldCard find={find} />
      {find.notes !== null && <NotesSection notes={find.notes} />}
      <SectionHeader
        title={t('fields.label.photos')}
        count={`${photos.length}/${MAX_PHOTOS_PER_FIND}`}
      />
      <PhotoSources controls={photoControls} />
      <SectionHeader title={t('find.position.title')} />
      <FindLocation find={find} transect={transect} />
      <FindHistory find={find} />
      <PhotoViewer photos={photos} browser={browser} onDelete={deletePhoto} />
    </Screen>
  );
}

function FindHeading({ find }: { find: Find }): ReactNode {
  const { formatDateTime } = useFormatters();
  const getLocalName = useLocalName();
  return (
    <View>
      <Text role="heading" variant="title">
        {getLocalName(find.speciesId)}
      </Text>
      <View style={styles.nameLine}>
        <ScientificName taxon={find} variant="body" color="onSurface" />
        <VenomousBadge speciesId={find.speciesId} />
      </View>
      <Text variant="subhead" color="onSurfaceVariant">
        {formatDateTime(find.observedAt)}
      </Text>
    </View>
  );
}

function FindHistory({ find: { createdAt, updatedAt } }: { find: Find }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Text variant="caption" align="center">
      {`${t('fields.label.createdAt')} ${formatDateTime(createdAt)}`}
      {updatedAt !== createdAt && `\n${t('fields.label.updatedAt')} ${formatDateTime(updatedAt)}`}
    </Text>
  );
}

const styles = StyleSheet.create({
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
