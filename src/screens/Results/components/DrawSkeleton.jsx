import { Skeleton, SkeletonList } from '../../../components';

export function DrawSkeleton() {
  return (
    <>
      <Skeleton height={128} radius={16} />
      <Skeleton width="80%" height={44} radius={22} />
      <SkeletonList rowCount={5} />
    </>
  );
}
