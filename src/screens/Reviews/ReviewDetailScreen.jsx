import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { isUnavailableError, useGetReviewQuery } from '../../api/reviews';
import {
  EmptyView,
  Notice,
  QueryState,
  Screen,
  Skeleton,
  SkeletonList,
} from '../../components';
import { DraftCard } from './components/DraftCard';
import { MemberContact } from './components/MemberContact';
import { MemberRecord } from './components/MemberRecord';
import { ReviewActions } from './components/ReviewActions';
import { ReviewHeading } from './components/ReviewHeading';

function ReviewContent({ review }) {
  const { t } = useTranslation('reviews');
  return (
    <>
      <ReviewHeading item={review} />
      {review.section === 'follow_up' && (
        <Notice
          tone="clinician"
          title={t(
            review.isNoteForMember
              ? 'detail.rejectedShared'
              : 'detail.rejectedInternal',
          )}
          message={review.note}
        />
      )}
      <DraftCard review={review} />
      {review.section !== 'held' && <MemberContact member={review.member} />}
      <MemberRecord member={review.member} />
    </>
  );
}

function ReviewPage({ reviewId, onLeave }) {
  const { t } = useTranslation('reviews');
  const reviewQuery = useGetReviewQuery(reviewId);
  const review = reviewQuery.currentData;

  if (isUnavailableError(reviewQuery.error)) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyView
          icon={CircleCheck}
          title={t('detail.unavailableTitle')}
          message={t('detail.unavailableMessage')}
          action={{ label: t('detail.backToQueue'), onPress: onLeave }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={
        review
          ? t(`detail.position.${review.section}`, {
              position: review.position,
              total: review.sectionCount,
            })
          : t('detail.title')
      }
      offlineMessage={t('offline')}
      footer={
        review && (
          <ReviewActions review={review} onOutdated={reviewQuery.refetch} />
        )
      }
    >
      <QueryState
        query={reviewQuery}
        skeleton={
          <>
            <Skeleton width="45%" height={40} />
            <Skeleton height={240} radius={16} />
            <SkeletonList rowCount={3} />
          </>
        }
      >
        {data => <ReviewContent review={data} />}
      </QueryState>
    </Screen>
  );
}

export function ReviewDetailScreen({ navigation, route }) {
  const { reviewId } = route.params;
  // A notification can change the params, and typed text must not carry over to another member.
  return (
    <ReviewPage
      key={reviewId}
      reviewId={reviewId}
      onLeave={() => navigation.goBack()}
    />
  );
}
