import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { MockCard } from '@/components/mock/MockCard';
import { NewMockForm } from '@/components/mock/NewMockForm';
import { RehearsalCard } from '@/components/mock/RehearsalCard';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { useServerData } from '@/hooks/useServerData';
import type { ScreenProps } from '@/navigation/routes';
import { mocksQuery } from '@/services/mocks';
import { tournamentsQuery } from '@/services/tournaments';
import { MAX_MOCKS } from '@fcl/core/mocks/mockLimit';
import { SECOND } from '@fcl/core/time';
import { isActive } from '@fcl/core/tournament/lifecycle';

export function MockDraftScreen({ route }: ScreenProps<'MockDraft'>) {
  const leagueId = route.params?.leagueId;
  const mocks = useServerData({
    ...mocksQuery(),
    // The bots play on after their mock is left, until it is its owner's turn.
    refetchInterval: ({ state }) => state.data?.some(({ isRunning }) => isRunning) === true && SECOND,
  });
  const limitHint = `You can have ${MAX_MOCKS}. Past that, the oldest finished mock that you did not keep makes way.`;

  return (
    <Screen surface="dark">
      {leagueId ? <RehearsalCard leagueId={leagueId} /> : <NewMock />}
      <Section title="My mocks" hint={mocks.data?.length ? limitHint : undefined}>
        <Loaded query={mocks}>
          {(list) =>
            list.length > 0 ? (
              list.map((mock) => <MockCard key={mock.draftId} mock={mock} />)
            ) : (
              <EmptyState
                icon="flash-outline"
                title="No mocks yet"
                hint="Start one above. If you leave it, it waits for you here."
              />
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}

function NewMock() {
  return (
    <Loaded query={useServerData(tournamentsQuery())}>
      {(tournaments) => {
        const [first, ...others] = tournaments.filter(isActive);
        if (first) return <NewMockForm tournaments={[first, ...others]} />;
        return (
          <EmptyState
            icon="calendar-outline"
            title="No tournament to draft from"
            hint="Mock drafts return with the next one."
          />
        );
      }}
    </Loaded>
  );
}
