import {Skeleton} from '@app/components/ui/skeleton';
import {SkeletonList} from '@app/components/ui/skeleton-list';
import {RADII} from '@app/theme/metrics';

export function InsightsSkeleton() {
  return (
    <>
      <Skeleton height={270} radius={RADII.panel} />
      <Skeleton width={170} height={20} />
      <SkeletonList rowCount={3} />
    </>
  );
}
