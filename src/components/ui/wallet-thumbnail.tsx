import {StyleSheet} from 'react-native';

import {getCardGradient} from '@app/theme/card-gradients';

import {Lattice} from './lattice';
import {useNativeUi} from './native-ui-context';

/** A wallet's card in miniature, as the tile of a `ListRow`. */
export function WalletThumbnail({colorIndex}: {colorIndex: number}) {
  const {GradientView} = useNativeUi();
  return (
    <GradientView colors={getCardGradient(colorIndex)} style={styles.thumbnail}>
      <Lattice size={52} cellSize={14} color="onCard" opacity={0.45} />
    </GradientView>
  );
}

const styles = StyleSheet.create({
  thumbnail: {width: 52, height: 36, borderRadius: 8, overflow: 'hidden'},
});
