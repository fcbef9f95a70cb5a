import {Notice} from '@app/components/ui/notice';
import {t} from '@app/i18n/i18n';

export function CaptureNotice() {
  return (
    <Notice
      tone="error"
      title={t('onboarding.phrase.capturedTitle')}
      text={t('onboarding.phrase.capturedText')}
    />
  );
}
