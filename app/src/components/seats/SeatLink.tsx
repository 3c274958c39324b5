import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { joinLink } from '@/components/league/joinLink';
import { Notice } from '@/components/Notice';
import { ShareButton } from '@/components/share/ShareButton';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { makeSeatCode } from '@/services/members';
import type { LeagueDetail, LeagueTeam } from '@fcl/core/protocol/leagues';

/** The single-use link that hands an unmanaged team to a friend. */
export function SeatLink({ league, team }: { league: LeagueDetail; team: LeagueTeam }) {
  const make = useAction(() => makeSeatCode(league.id, team.id));
  const link = team.seatCode && joinLink(league, team.seatCode);
  const button = { online: true, busy: make.isBusy, onPress: make.run };
  return (
    <>
      {link ? (
        <Card>
          <Text variant="detail">The first person to use this link takes over the team as it stands.</Text>
          <Text variant="label" selectable>
            {link}
          </Text>
          <ShareButton what="link" text={link} />
          <Button {...button} compact kind="quiet" icon="refresh-outline" label="Replace the link" />
        </Card>
      ) : (
        <Button {...button} icon="link-outline" label="Hand it to a friend" />
      )}
      <Notice message={make.error?.message} />
    </>
  );
}
