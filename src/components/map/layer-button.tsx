import CloudOff from 'lucide-react-native/icons/cloud-off';
import Layers from 'lucide-react-native/icons/layers';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { OptionSheet } from '@/components/ui/option-sheet';
import { MAP_LAYERS, type BaseMap } from '@/hooks/use-base-map';

export function LayerButton({ baseMap }: { baseMap: BaseMap }): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon={baseMap.hasTimedOut ? CloudOff : Layers}
        label={t(baseMap.hasTimedOut ? 'map.tilesUnavailable' : 'map.baseMap')}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('map.baseMap')}
        subtitle={baseMap.hasTimedOut ? t('map.tilesUnavailableHint') : undefined}
        options={MAP_LAYERS.map((value) => ({ value, label: t(`map.layers.${value}`) }))}
        value={baseMap.tileLayer ?? 'grid'}
        onChange={baseMap.selectLayer}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
