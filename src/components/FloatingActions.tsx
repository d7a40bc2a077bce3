import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFloatingBarClearance } from '@/hooks/useLayout';
import { useTheme } from '@/themes';

import { FloatingBar } from './FloatingBar';

/** A screen's buttons in a floating bar. The content fades out behind it. */
export function FloatingActions({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const clearance = useFloatingBarClearance();
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: clearance }]}
      />
      <FloatingBar>{children}</FloatingBar>
    </>
  );
}

const styles = StyleSheet.create({
  fade: { bottom: 0, left: 0, pointerEvents: 'none', position: 'absolute', right: 0 },
});
