import {type LabelError, MAX_LABEL_LENGTH} from '@app/core/text/label';

import {t} from './i18n';

export function getLabelErrorMessage(error: LabelError): string {
  return t(`contacts.labelError.${error}`, {maxLength: MAX_LABEL_LENGTH});
}
