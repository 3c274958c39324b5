import { FeedRow } from '@/components/activity/FeedRow';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useIsInView } from '@/hooks/useServerData';
import type { LeagueTabProps } from '@/navigation/routes';
import { activityQuery } from '@/services/activity';
import { useInfiniteQuery } from '@tanstack/react-query';

export function ActivityScreen({ leagueId }: LeagueTabProps) {
  const feed = useInfiniteQuery({
    ...activityQuery(leagueId),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    subscribed: useIsInView(),
  });

  return (
    <Screen surface="light">
      <Loaded query={feed}>
        {(items) => (
          <Column>
            {items.length === 0 && (
              <EmptyState
                icon="pulse-outline"
                title="Nothing yet"
                hint="Rule changes, signings and trades will appear here."
              />
            )}
            {items.map((item) => (
              <FeedRow key={item.id} item={item} />
            ))}
            {feed.isFetchNextPageError && <Notice message={feed.error.message} />}
            {feed.hasNextPage && (
              <Button
                kind="secondary"
                compact
                label="Show earlier"
                busy={feed.isFetchingNextPage}
                onPress={feed.fetchNextPage}
              />
            )}
          </Column>
        )}
      </Loaded>
    </Screen>
  );
}
