import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/themes';

/** Fades scrolled content into the background at the top and bottom edges of the parent view. */
export function EdgeFades(): ReactElement {
  const { background } = useTheme().colors;
  const transparent = `${background}00`;
  return (
    <>
      <LinearGradient colors={[background, transparent]} style={[styles.fade, styles.top]} />
      <LinearGradient colors={[transparent, background]} style={[styles.fade, styles.bottom]} />
    </>
  );
}

const styles = StyleSheet.create({
  fade: { left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
  top: { height: spacing.sm, top: 0 },
  bottom: { bottom: 0, height: spacing.lg },
});
