import * as Haptics from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_TARGET } from '@/themes';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  /** Plays the selection haptic, for controls that choose among options. */
  hasHaptic?: boolean;
}

/** The base of every control: a button role, a full-size touch target and a pressed state. */
export function Touchable({
  style,
  hasHaptic = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (hasHaptic) {
      // A device without a haptic engine rejects, which must not affect the press.
      Haptics.selectionAsync().catch(() => undefined);
    }
    onPress?.(event);
  }

  return (
    <Pressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
