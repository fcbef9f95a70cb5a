import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native';

import {getCardGradient} from '@app/theme/card-gradients';
import {RADII} from '@app/theme/metrics';

import {Lattice} from './lattice';
import {useNativeUi} from './native-ui-context';

interface WalletCardProps {
  /** The wallet's `colorIndex`. */
  colorIndex: number;
  /** Padding and layout of the children. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A wallet's gradient card. Text and icons on it have the colour `onCard`. */
export function WalletCard({colorIndex, style, children}: WalletCardProps) {
  const {GradientView} = useNativeUi();
  return (
    <GradientView
      colors={getCardGradient(colorIndex)}
      style={[styles.card, style]}>
      <Lattice size={230} color="onCard" opacity={0.3} />
      {children}
    </GradientView>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: RADII.panel, overflow: 'hidden'},
});
