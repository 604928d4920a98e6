import { Skeleton } from '../../../components';
import { useAppTheme } from '../../../context/AppThemeContext';
import { Bubble } from './Bubble';

export function ChatSkeleton() {
  const { tw } = useAppTheme();
  return (
    <>
      <Skeleton width="62%" height={42} radius={18} style={tw`self-end`} />
      <Bubble>
        <Skeleton />
        <Skeleton />
        <Skeleton width="70%" />
      </Bubble>
    </>
  );
}
