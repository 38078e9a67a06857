import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TwoColumnGrid } from '@/components/ui/two-column-grid';
import { RADII, SIZES, SPACING, type Tone } from '@/constants/theme';
import { MAX_PHOTOS_PER_FIND } from '@/domain/photo';
import type { PhotoBatchControls } from '@/hooks/use-photo-batch';
import { createStylesHook } from '@/hooks/use-theme';
import type { PhotoSource } from '@/operations/photos/add-photos';
import type { PhotoBatch, PhotoIssue } from '@/state/find-store';

const SOURCES: { source: PhotoSource; icon: LucideIcon }[] = [
  { source: 'camera', icon: Camera },
  { source: 'picker', icon: Images },
];

const ISSUE_TONES: Record<PhotoIssue, Tone> = {
  cameraDenied: 'warning',
  sourceUnavailable: 'error',
  limitReached: 'warning',
  unreadable: 'error',
  storageFull: 'error',
  notStored: 'error',
  galleryDenied: 'info',
  galleryCopyFailed: 'warning',
};

const PERMISSION_ISSUES: PhotoIssue[] = ['cameraDenied', 'galleryDenied'];

/**
 * The camera and gallery buttons, with the progress and the issues of their last use. Issues go
 * above the buttons, since what is below them may be off the screen.
 */
export function PhotoSources({ controls }: { controls: PhotoBatchControls }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { batch, isBusy, addPhotos, dismissIssue, openSettings } = controls;
  const issues = batch?.issues ?? [];
  const settingsAction = { label: t('common.actions.openSettings'), onPress: openSettings };
  return (
    <>
      {[...new Set(issues)].map((issue) => (
        <Notice
          key={issue}
          tone={ISSUE_TONES[issue]}
          message={t(`find.photoIssues.${issue}`, {
            count: issues.filter((other) => other === issue).length,
            max: MAX_PHOTOS_PER_FIND,
          })}
          action={PERMISSION_ISSUES.includes(issue) ? settingsAction : undefined}
          onDismiss={() => dismissIssue(issue)}
        />
      ))}
      {batch?.isRunning && batch.imageCount > 0 ? (
        <BatchProgress batch={batch} />
      ) : (
        <TwoColumnGrid>
          {SOURCES.map(({ source, icon }) => (
            <Touchable
              key={source}
              disabled={isBusy}
              onPress={() => addPhotos(source)}
              style={[styles.box, styles.button]}
            >
              <Icon icon={icon} color="link" />
              <Text variant="subheadStrong" color="link">
                {t(`find.photos.${source}`)}
              </Text>
            </Touchable>
          ))}
        </TwoColumnGrid>
      )}
    </>
  );
}

function BatchProgress({
  batch: { completedCount, imageCount },
}: {
  batch: PhotoBatch;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = Math.min(completedCount + 1, imageCount);
  const label = t('find.photos.progress', { number, total: imageCount });
  return (
    <View style={styles.box}>
      <Text variant="captionStrong">{label}</Text>
      <ProgressBar fraction={completedCount / imageCount} label={label} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  box: {
    minHeight: SIZES.control,
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onSurfaceVariant,
  },
  button: { flexDirection: 'row', alignItems: 'center' },
}));
