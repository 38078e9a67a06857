import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ErrorNotice } from '@/components/ui/notice';
import { FontScaleLimit } from '@/components/ui/text';
import { FLOATING_SHADOW, RADII, SIZES, SPACING } from '@/constants/theme';
import { useRecordingMap } from '@/hooks/use-recording-map';
import { createStylesHook } from '@/hooks/use-theme';
import { useToastOffset } from '@/hooks/use-toast';

import { FindSummary } from './find-summary';
import { LiveMap } from './live-map';
import { RecordingControls } from './recording-controls';
import { RecordingNotice } from './recording-notice';
import { StatusCard } from './status-card';
import { TallyChips } from './tally-chips';

interface RecordingViewProps {
  transectId: string;
  onEnd: () => void;
}

/** The map of the open transect, between its status card and its controls. */
export function RecordingView({ transectId, onEnd }: RecordingViewProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { finds, findsError, guideRoute, isPaused, togglePause } = useRecordingMap(transectId);
  const [topHeight, setTopHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const [summary, setSummary] = useState({ findId: '', isVisible: false });
  const summaryFind = finds?.find(({ id }) => id === summary.findId);
  // Toasts leave the scale bar and Google's attribution visible.
  useToastOffset(panelHeight - insets.bottom + SIZES.control, SIZES.touchTarget + SPACING.sm);

  return (
    <View style={styles.screen}>
      <View
        onLayout={({ nativeEvent }) => setTopHeight(nativeEvent.layout.height)}
        style={[styles.top, { paddingTop: insets.top + SPACING.sm }]}
      >
        <FontScaleLimit>
          <StatusCard findCount={finds?.length} />
        </FontScaleLimit>
        <ScrollView alwaysBounceVertical={false} style={styles.notices}>
          {findsError ? <ErrorNotice error={findsError} /> : <RecordingNotice />}
        </ScrollView>
      </View>
      <View style={StyleSheet.absoluteFill}>
        <LiveMap
          finds={finds ?? []}
          guideRoute={guideRoute}
          padding={{ top: topHeight, bottom: panelHeight }}
          onFindPress={(findId) => setSummary({ findId, isVisible: true })}
        />
      </View>
      <View
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
        style={[styles.panel, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        <FontScaleLimit>
          {finds && <TallyChips finds={finds} />}
          <RecordingControls
            isPaused={isPaused}
            onTogglePause={togglePause}
            onAddFind={() => router.navigate({ pathname: '/find/new', params: { transectId } })}
            onEnd={onEnd}
          />
        </FontScaleLimit>
      </View>
      {summaryFind && (
        <FindSummary
          find={summaryFind}
          isVisible={summary.isVisible}
          onClose={() => setSummary({ ...summary, isVisible: false })}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.mapBackground },
  // It precedes the map for screen readers, and is drawn above it.
  top: {
    zIndex: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  notices: { flexGrow: 0, borderRadius: RADII.card },
  panel: {
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
}));
