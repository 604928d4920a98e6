import { Card, Skeleton } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';

export function StepSkeleton() {
  const { tw } = useAppTheme();
  return [0, 1, 2].map(index => (
    <Card key={index} style={tw`gap-3`}>
      <Skeleton width={88} height={22} radius={11} />
      <Skeleton width="80%" height={18} />
      <Skeleton />
      <Skeleton height={44} radius={12} />
    </Card>
  ));
}
