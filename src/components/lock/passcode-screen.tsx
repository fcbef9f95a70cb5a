import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Button} from '@app/components/ui/button';
import {Screen} from '@app/components/ui/screen';
import {SIZES, SPACING} from '@app/theme/metrics';

interface PasscodeScreenProps {
  header?: ReactNode;
  background?: ReactNode;
  /** A link below the keypad. */
  action?: {label: string; onPress: () => void};
  children: ReactNode;
}

/** The frame of a `PasscodePad`. It reserves the height of `action`, so the keys have one position on every screen. */
export function PasscodeScreen({
  header,
  background,
  action,
  children,
}: PasscodeScreenProps) {
  return (
    <Screen
      header={header}
      background={background}
      contentStyle={!header && styles.headerlessContent}
      footer={
        <View style={styles.footer}>
          {action && <Button {...action} variant="text" size="small" />}
        </View>
      }>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerlessContent: {paddingTop: SPACING.xl},
  footer: {minHeight: SIZES.touchTarget},
});
