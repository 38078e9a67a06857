import type { ReactNode } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Shrinks a view that starts at the top of the window to the space above the keyboard. Android
 * needs the padding too, since an edge-to-edge window is not resized. The content's own bottom
 * safe-area padding slides under the keyboard.
 */
export function KeyboardAvoider(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} {...props} />
  );
}
