import { MAX_PAGE_SIZE, type ReviewItem } from '@ronde/contract';
import { DOUBTS, isDismissible, REVIEW_KINDS, type ReviewKind } from '@ronde/rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useModule } from '../../runtime';
import {
  Chips,
  EmptyState,
  List,
  QueryView,
  Screen,
  useAttempt,
  useConfirm,
  useIsDesk,
  type Action,
} from '../../ui';
import { HoursSheet } from '../../widgets/hours/hours-sheet';
import { ShiftSheet } from '../../widgets/shift-timeline';
import { useDismiss, useReviewCounts, useReviewItems } from './queries';
import { RefusalsSheet } from './refusals-sheet';
import { ReviewRow } from './review-row';

function ItemSheet({ item, onClose }: { item: ReviewItem; onClose: () => void }): ReactNode {
  const { kind, shiftId } = item;
  const aboutHours = useModule('time') && DOUBTS.includes(kind);
  if (!shiftId) return <RefusalsSheet item={item} onClose={onClose} />;
  if (!aboutHours) return <ShiftSheet shiftId={shiftId} onClose={onClose} />;
  return <HoursSheet shiftId={shiftId} correcting={kind === 'auto_closed'} onClose={onClose} />;
}

function useDismissAll(listed: ReviewItem[]): Action[] {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const attempt = useAttempt();
  const dismissal = useDismiss();
  const items = listed.filter(({ kind }) => isDismissible(kind)).slice(0, MAX_PAGE_SIZE);
  const label = t('review.dismissAll', { number: items.length });

  async function dismiss(): Promise<void> {
    if (
      await confirm({
        title: label,
        message: t('review.dismissHint'),
        confirmLabel: t('review.dismiss'),
      })
    )
      await attempt(dismissal.mutateAsync(items), t('review.dismissed'));
  }
  return items.length > 1 ? [{ label, onPress: dismiss }] : [];
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation();
  const { total = 0, byKind = {} } = useReviewCounts() ?? {};
  const kinds = REVIEW_KINDS.filter((each) => byKind[each]);
  const [chosen, setChosen] = useState<ReviewKind | 'all'>('all');
  // When the last of a kind is settled, the list goes back to all.
  const kind = kinds.find((each) => each === chosen);
  const { query, loadMore } = useReviewItems(kind);
  const [opened, setOpened] = useState<ReviewItem>();

  return (
    <Screen
      fill
      title={t('navigation.review')}
      subtitle={useIsDesk() ? t('review.subtitle') : undefined}
      actions={useDismissAll((kind && query.data) ?? [])}
    >
      {total > 0 && (
        <Chips<ReviewKind | 'all'>
          label={t('review.filter')}
          value={kind ?? 'all'}
          onChange={setChosen}
          options={[
            { value: 'all', label: `${t('common.all')} · ${total}` },
            ...kinds.map((value) => ({
              value,
              label: `${t(`review.group.${value}`)} · ${byKind[value]}`,
            })),
          ]}
        />
      )}
      <QueryView query={query}>
        {(items) =>
          items.length === 0 ? (
            <EmptyState
              tone="good"
              icon="circle-check"
              title={t('review.empty')}
              message={t('review.emptyHint')}
            />
          ) : (
            <List
              data={items}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <ReviewRow item={item} onOpen={() => setOpened(item)} />}
              onEndReached={loadMore}
            />
          )
        }
      </QueryView>
      {opened && <ItemSheet item={opened} onClose={() => setOpened(undefined)} />}
    </Screen>
  );
}
