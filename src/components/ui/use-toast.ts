import {type Overlay, useOverlay} from './overlay-context';

/**
 * @example
 * const {showToast} = useToast();
 * showToast(t('common.addressCopied'));
 * showToast(t('common.saveFailed'), 'error');
 */
export function useToast(): Pick<Overlay, 'showToast'> {
  return useOverlay();
}
