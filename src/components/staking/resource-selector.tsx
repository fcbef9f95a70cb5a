import {RESOURCES, type Resource} from '@app/core/chain/account';
import {t} from '@app/i18n/i18n';

import {SegmentedControl} from '../ui/segmented-control';

interface ResourceSelectorProps {
  resource: Resource;
  onChange: (resource: Resource) => void;
}

export function ResourceSelector({resource, onChange}: ResourceSelectorProps) {
  return (
    <SegmentedControl<Resource>
      label={t('staking.resources.label')}
      options={RESOURCES.map(value => ({
        value,
        label: t(`staking.resources.${value}`),
      }))}
      value={resource}
      onChange={onChange}
    />
  );
}
