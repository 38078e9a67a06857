import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { SetToastContext } from '@/hooks/use-toast';

interface Layer {
  id: string;
  content: ReactNode;
  /** False during the exit transition, when the layer takes no touches or focus. */
  isActive: boolean;
}

const SetLayersContext = createContext<Dispatch<SetStateAction<Layer[]>>>(() => {
  throw new Error('Overlay was rendered outside OverlayHost');
});

/**
 * Draws a screen's sheets and dialogs above it, in the order in which they opened. They are plain
 * views because iOS cannot present a native modal while another one is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [layers, setLayers] = useState<Layer[]>([]);
  const topLayer = layers.findLast((layer) => layer.isActive);
  return (
    <SetLayersContext value={setLayers}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.screen}>
        {children}
      </View>
      {layers.map((layer) => (
        <View
          key={layer.id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[StyleSheet.absoluteFill, !layer.isActive && styles.inactiveLayer]}
        >
          {layer.content}
        </View>
      ))}
    </SetLayersContext>
  );
}

/** Renders `children` in the `OverlayHost`. They see its contexts, not those around this element. */
export function Overlay({
  isActive,
  children,
}: {
  isActive: boolean;
  children: ReactNode;
}): ReactNode {
  const id = useId();
  const setLayers = use(SetLayersContext);
  const setToast = use(SetToastContext);

  useLayoutEffect(() => {
    // Both would cover the overlay.
    Keyboard.dismiss();
    setToast(null);
  }, [setToast]);

  useLayoutEffect(() => {
    setLayers((layers) => [...layers, { id, content: null, isActive: false }]);
    return () => setLayers((layers) => layers.filter((layer) => layer.id !== id));
  }, [id, setLayers]);

  useLayoutEffect(() => {
    setLayers((layers) =>
      layers.map((layer) => (layer.id === id ? { id, content: children, isActive } : layer)),
    );
  }, [id, setLayers, children, isActive]);

  return null;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  inactiveLayer: { pointerEvents: 'none' },
});
