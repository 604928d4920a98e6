import { Skeleton } from '../../../components';
import { useTheme } from '../../../context/ThemeContext';
import { Bubble } from './Bubble';

export function ChatSkeleton() {
  const { tw } = useTheme();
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
