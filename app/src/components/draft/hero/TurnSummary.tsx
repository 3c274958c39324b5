import { Figure } from '@/components/draft/Figure';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useMyTeam } from '@/components/draft/selectors';
import { useChoices } from '@/components/draft/useChoices';
import { Column } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { picksUntilTurn } from '@fcl/core/draft/advice/picksUntilTurn';
import { snakePosition } from '@fcl/core/draft/snakeOrder';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { Clock } from './Clock';
import { Headline, HeroRow, Strip, TeamPill } from './HeroRows';
import { PlayerLines } from './PlayerLines';
import { Purse } from './Purse';
import { Purses } from './Purses';

const MOST_UPCOMING = 8;

/** A pick or a nomination is awaited, or the draft is over. */
export function TurnSummary() {
  const { myTeamId, teamOrYou } = useRoom();
  const state = useDraft((draft) => draft.state);
  const { rules, picks, teams, turnTeamId } = state;
  const isAuction = rules.draftType === 'auction';
  const { round } = snakePosition(picks.length + 1, teams.length);
  const [myTitle, subline] = isAuction
    ? ['Your nomination', 'Choosing the next player']
    : ['Your pick', `On the clock · Round ${round} of ${rules.rosterSize}`];

  return (
    <>
      <HeroRow>
        {turnTeamId && isAuction && state.isCalled ? (
          <Headline title="Called auction" subline="Each sale shows here as it is recorded" />
        ) : turnTeamId ? (
          <Headline title={teamOrYou(turnTeamId, myTitle)} subline={subline} />
        ) : (
          <Headline title="Draft complete" subline={`${countOf(picks.length, 'player')} drafted`} />
        )}
        <Clock />
      </HeroRow>
      <NextChoice />
      <HeroRow slim>
        <LastPick picks={picks} />
        {isAuction ? <Purse /> : <Wait picks={picksUntilTurn(state, myTeamId)} />}
      </HeroRow>
      {isAuction && <Purses />}
      {!turnTeamId ? (
        <Strip caption="Every roster is full" />
      ) : isAuction ? (
        <MyNeeds />
      ) : (
        <Upcoming {...state} />
      )}
    </>
  );
}

/** The player who is on the gold button, or would be if it were this user's turn. */
function NextChoice() {
  const { first } = useChoices();
  const player = useMyTeam()?.openSpots ? first : undefined;
  return <PlayerLines player={player} lead={player?.name} />;
}

function LastPick({ picks }: Pick<DraftState, 'picks'>) {
  const { playerName, teamOrYou } = useRoom();
  const pick = picks.at(-1);
  if (!pick) {
    return (
      <Line variant="detail" grow>
        Nobody has been drafted yet
      </Line>
    );
  }
  const isSale = pick.price !== null;
  return (
    <Column accessible gap={0} grow>
      <Line variant="caption">{dotted(isSale ? 'Last sold' : 'Last pick', teamOrYou(pick.teamId))}</Line>
      <Line variant="label">{dotted(isSale && String(pick.price), playerName(pick.playerId))}</Line>
    </Column>
  );
}

function Wait({ picks }: { picks: number | null }) {
  if (!picks) return null;
  return <Figure label="until yours" value={countOf(picks, 'pick')} />;
}

function Upcoming({ picks, teams, rules }: DraftState) {
  const { myTeamId, teamOrYou } = useRoom();
  const length = Math.min(MOST_UPCOMING, teams.length * rules.rosterSize - picks.length - 1);
  return (
    <Strip caption={length > 0 ? 'Next' : 'The last pick of the draft'}>
      {Array.from({ length }, (_, index) => {
        const teamId = teams[snakePosition(picks.length + 2 + index, teams.length).slot - 1]?.id ?? null;
        return <TeamPill key={index} name={teamOrYou(teamId)} isMarked={teamId === myTeamId} />;
      })}
    </Strip>
  );
}

function MyNeeds() {
  const { franchise } = useRoom();
  const team = useMyTeam();
  if (!team?.openSpots) return <Strip caption="Your roster is full" />;
  const loyalty = franchise(team.loyalRealTeamId);
  const cards = loyalty && `${countOf(team.rtmLeft, 'RTM card')} for ${loyalty}`;
  return <Strip caption={dotted(`You have ${countOf(team.openSpots, 'spot')} to fill`, cards)} />;
}
