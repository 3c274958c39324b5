import { Figure } from '@/components/draft/Figure';
import { Line } from '@/components/draft/Line';
import { useRoom } from '@/components/draft/roomContext';
import { useIsMyTurn, useMyTeam } from '@/components/draft/selectors';
import { useChoices } from '@/components/draft/useChoices';
import { describeTurn } from '@/components/draft/wording';
import { Column } from '@/components/Layout';
import { dotted } from '@/format/dotted';
import { useDraft } from '@/stores/draft';
import { picksUntilTurn } from '@fcl/core/draft/advice/picksUntilTurn';
import { barsOn } from '@fcl/core/draft/eligibility';
import { turnsOf } from '@fcl/core/draft/snakeOrder';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { countOf } from '@fcl/core/text/phrases';
import { Clock } from './Clock';
import { Headline, HeroRow, Strip, TeamPill } from './HeroRows';
import { MyNeeds } from './MyNeeds';
import { PlayerLines } from './PlayerLines';
import { Purse } from './Purse';
import { Purses } from './Purses';

const MOST_UPCOMING = 8;

/** A pick or a nomination is awaited, or the draft is over. */
export function TurnSummary() {
  const { pool, myTeamId, teamOrYou } = useRoom();
  const state = useDraft((draft) => draft.state);
  const { rules, picks, turnTeamId } = state;
  const isAuction = rules.draftType === 'auction';
  const [turn, ...later] = isAuction ? [] : turnsOf(state).slice(picks.length);
  const haveRulesLapsed = turnTeamId !== null && barsOn(state, pool, turnTeamId).haveLapsed;
  const [myTitle, subline] = isAuction
    ? ['Your nomination', 'Choosing the next player']
    : ['Your pick', `${describeTurn(state)} · Round ${turn?.round} of ${rules.rosterSize}`];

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
      {turnTeamId && <NextChoice />}
      <HeroRow slim>
        <LastPick picks={picks} />
        {isAuction ? <Purse /> : <Wait picks={picksUntilTurn(state, myTeamId)} />}
      </HeroRow>
      {isAuction && <Purses />}
      {!turnTeamId ? (
        <Strip caption="Every roster is full" />
      ) : haveRulesLapsed ? (
        <Strip caption="No one left fits this squad’s rules: anyone goes" />
      ) : isAuction ? (
        <MyNeeds />
      ) : (
        <Upcoming teamIds={later.slice(0, MOST_UPCOMING).map(({ teamId }) => teamId)} />
      )}
    </>
  );
}

/** The player who is on the gold button, or would be if it were this user's turn. */
function NextChoice() {
  const { playsFor } = useRoom();
  const { first } = useChoices();
  const player = useMyTeam()?.openSpots ? first : undefined;
  // Under a rival's name he would read as their choice.
  const whose = useIsMyTurn() ? '' : `${playsFor ? 'Its' : 'Your'} next: `;
  return <PlayerLines player={player} lead={player && whose + player.name} />;
}

function LastPick({ picks }: Pick<DraftState, 'picks'>) {
  const { playerName, teamOrYou } = useRoom();
  const pick = picks.at(-1);
  if (!pick) {
    return (
      <Line variant="detail" grow>
        No picks yet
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

function Upcoming({ teamIds }: { teamIds: string[] }) {
  const { myTeamId, teamOrYou } = useRoom();
  return (
    <Strip caption={teamIds.length > 0 ? 'Next' : 'The last pick of the draft'}>
      {teamIds.map((teamId, index) => (
        <TeamPill key={index} name={teamOrYou(teamId)} isMarked={teamId === myTeamId} />
      ))}
    </Strip>
  );
}
