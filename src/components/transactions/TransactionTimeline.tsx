import { View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type {
  TransactionResponse,
  TransactionStatus,
} from '../../store/api/generated';
import { isPending, isRejectedDeposit } from '../../utils/transactions';
import { Card } from '../common';
import { TimelineStep, type TimelineStepState } from './TimelineStep';

const LATEST_STEP_STATES: Record<TransactionStatus, TimelineStepState> = {
  draft: 'current',
  awaiting_signature: 'current',
  submitted: 'current',
  processing: 'current',
  completed: 'done',
  failed: 'failed',
  returned: 'failed',
  cancelled: 'cancelled',
};

interface TransactionTimelineProps {
  transaction: TransactionResponse;
}

/** A card with the past statuses and the expected arrival. It announces each status change. */
export function TransactionTimeline({ transaction }: TransactionTimelineProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeline, status, arrivalEstimate } = transaction;
  const hasUpcomingStep =
    isPending(transaction) && !isRejectedDeposit(transaction);
  useAnnouncement(
    t('transactions.timeline.announcement', {
      status: t(`common.transactionStatus.${status}`),
    }),
  );

  return (
    <Card>
      <View>
        {timeline.map((event, index) => {
          const isLatest = index === timeline.length - 1;
          return (
            <TimelineStep
              key={event.status}
              title={t(`transactions.timeline.${event.status}`)}
              caption={formatDate(event.createdAt, 'dateTime')}
              state={isLatest ? LATEST_STEP_STATES[event.status] : 'done'}
              isLast={isLatest && !hasUpcomingStep}
            />
          );
        })}
        {hasUpcomingStep && (
          <TimelineStep
            title={t('transactions.timeline.upcoming')}
            caption={
              arrivalEstimate &&
              t('transactions.timeline.estimate', {
                time: formatDate(arrivalEstimate, 'dateTime'),
              })
            }
            state="upcoming"
            isLast
          />
        )}
      </View>
    </Card>
  );
}
