import { formatPlace } from '@/format/scoring';
import type { Recap, Signing } from '@fcl/core/draft/recap';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import type { Standings } from '@fcl/core/protocol/scoring';
import { countOf } from '@fcl/core/text/phrases';
import { formatLeagueTime } from '@fcl/core/tournament/leagueTime';
import { titleOf } from '@fcl/core/tournament/title';

// For a group chat: short lines, and no markup or columns, which each app would show in its own way.

type TeamName = (teamId: string) => string;

export const inviteMessage = ({ name, tournament, inviteCode, rules }: LeagueDetail, link: string) =>
  [
    `Join ${name}, our fantasy league on ${titleOf(tournament)}.`,
    `Draft: ${formatLeagueTime(rules.draftAt, rules.timeZone)} (${rules.timeZone})`,
    `Code: ${inviteCode}`,
    link,
  ].join('\n');

const describeSigning = ({ player, price, viaRtm }: Signing) =>
  price === null ? player.name : `${player.name} ${price}${viaRtm ? ' (RTM)' : ''}`;

export const recapMessage = (title: string, { squads }: Recap, teamName: TeamName) =>
  [
    `${title}: the draft`,
    ...squads.map(({ teamId, spent, signings }) =>
      [
        `${teamName(teamId)}${spent > 0 ? `, spent ${spent}` : ''}`,
        signings.map(describeSigning).join(', '),
      ].join('\n'),
    ),
  ].join('\n\n');

export const standingsMessage = (title: string, { rows }: Standings, teamName: TeamName) =>
  [
    title,
    ...rows.map(
      ({ teamId, points }) => `${formatPlace(points, rows)} ${teamName(teamId)}, ${countOf(points, 'pt')}`,
    ),
  ].join('\n');
