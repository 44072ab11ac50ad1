import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDoubleTapWindow } from '@/hooks';

/**
 * Ignores touches for a double-tap interval after mounting. For controls that a tap opens under the
 * finger, where the second half of a double tap would press one by accident.
 */
export const DoubleTapGuard = ({ children }: PropsWithChildren) => {
  const isBlocking = useDoubleTapWindow();
  return (
    <View>
      {children}
      {isBlocking && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
};
