import {View} from 'react-native';

import {Lattice} from '@app/components/ui/lattice';
import {Logo} from '@app/components/ui/logo';
import {createThemedStyles} from '@app/theme/themed-styles';

/** Opaque, so that the app switcher's snapshot shows no balance or address. */
export function PrivacyCover() {
  const styles = useStyles();
  return (
    <View testID="privacy-cover" style={styles.cover}>
      <Lattice size={360} />
      <Logo />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
