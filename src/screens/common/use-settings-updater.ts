import {useToast} from '@app/components/ui/use-toast';
import {useStores} from '@app/hooks/use-stores';
import {t} from '@app/i18n/i18n';
import type {Settings} from '@app/models/settings-store';

/** Returns a function that saves `changes`, and shows a toast when the save fails. */
export function useSettingsUpdater() {
  const {settings} = useStores();
  const {showToast} = useToast();
  return (changes: Partial<Settings>) =>
    settings
      .updateSettings(changes)
      .catch(() => showToast(t('common.saveFailed'), 'error'));
}
