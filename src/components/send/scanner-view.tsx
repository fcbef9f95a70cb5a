import CameraOff from 'lucide-react-native/icons/camera-off';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '@app/components/ui/button';
import {EmptyState} from '@app/components/ui/empty-state';
import {Header} from '@app/components/ui/header';
import {useNativeUi} from '@app/components/ui/native-ui-context';
import {Notice} from '@app/components/ui/notice';
import {Screen} from '@app/components/ui/screen';
import {t} from '@app/i18n/i18n';
import {DARK_COLORS} from '@app/theme/colors';
import {SIZES} from '@app/theme/metrics';
import {ThemeProvider} from '@app/theme/theme';

import {Viewfinder} from './viewfinder';

interface ScannerViewProps {
  /** `null` while the system prompt is open. */
  permission: 'granted' | 'denied' | 'unavailable' | null;
  isCameraActive: boolean;
  /** Why the last scanned or pasted text was rejected. */
  error: string | null;
  onScan: (payload: string) => void;
  onCameraError: () => void;
  onScanAgain: () => void;
  onPaste: () => void;
  onOpenSettings: () => void;
  onClose: () => void;
}

/** Dark in both themes, like the camera image. */
export function ScannerView({
  permission,
  isCameraActive,
  error,
  onScan,
  onCameraError,
  onScanAgain,
  onPaste,
  onOpenSettings,
  onClose,
}: ScannerViewProps) {
  const {QrScannerView} = useNativeUi();
  const headerHeight = useSafeAreaInsets().top + SIZES.header;
  const isGranted = permission === 'granted';

  const camera = (
    <>
      <QrScannerView
        isActive={isCameraActive}
        onScan={onScan}
        onError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.headerScrim, {height: headerHeight}]} />
    </>
  );
  const footer = (
    <>
      {error !== null && <Notice tone="error" text={error} />}
      {isGranted && error === null && (
        <Notice icon={ScanLine} text={t('send.scanner.hint')} />
      )}
      {isGranted && error !== null && (
        <Button label={t('send.scanner.scanAgain')} onPress={onScanAgain} />
      )}
      {permission === 'denied' && (
        <Button
          label={t('send.scanner.openSettings')}
          onPress={onOpenSettings}
        />
      )}
      <Button
        label={t('send.scanner.paste')}
        variant={permission === 'unavailable' ? 'primary' : 'secondary'}
        icon={ClipboardPaste}
        onPress={onPaste}
      />
    </>
  );

  return (
    <ThemeProvider appearance="dark">
      <StatusBar barStyle="light-content" />
      <Screen
        header={<Header title={t('send.scanner.title')} onClose={onClose} />}
        background={isGranted && camera}
        footer={footer}>
        {isGranted && (
          <View style={styles.target}>
            <Viewfinder hasError={error !== null} />
          </View>
        )}
        {(permission === 'denied' || permission === 'unavailable') && (
          <EmptyState
            icon={CameraOff}
            title={t(`send.scanner.${permission}Title`)}
            text={t(`send.scanner.${permission}Text`)}
          />
        )}
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  headerScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: DARK_COLORS.backdrop,
  },
  target: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
