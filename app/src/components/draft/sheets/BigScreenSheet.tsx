import { together } from '@/api/queries';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { useRoom } from '@/components/draft/roomContext';
import { Row } from '@/components/Layout';
import { friendsOrigin } from '@/components/league/joinLink';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { ShareButton } from '@/components/share/ShareButton';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useLeagueUpdates } from '@/hooks/useLeagueUpdates';
import { useServerData } from '@/hooks/useServerData';
import {
  bigScreenLinkQuery,
  makeBigScreenLink,
  showInviteOnBigScreen,
  withdrawBigScreenLink,
} from '@/services/bigScreen';
import { leagueQuery } from '@/services/leagues';
import type { BigScreenLink } from '@fcl/core/protocol/bigScreen';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import { Linking } from 'react-native';
import { RoomSheet } from './RoomSheet';

export function BigScreenSheet() {
  const { leagueId } = useRoom();
  return (
    <RoomSheet title="Big screen">
      <Text variant="detail">
        The draft for a television, or for a friend who is only watching. It needs no sign-in, can change
        nothing, and shows nobody’s queue or limits.
      </Text>
      {leagueId && <Controls leagueId={leagueId} />}
    </RoomSheet>
  );
}

function Controls({ leagueId }: { leagueId: string }) {
  const league = useServerData(leagueQuery(leagueId));
  const screen = useServerData(bigScreenLinkQuery(leagueId));
  const make = useAction(() => makeBigScreenLink(leagueId));
  useLeagueUpdates(leagueId);
  return (
    <Loaded query={together({ league, screen })}>
      {({ league, screen: { link } }) =>
        link ? (
          <OpenLink league={league} {...link} />
        ) : (
          <>
            <Button online label="Make a link" busy={make.isBusy} onPress={() => make.run()} />
            <Notice message={make.error?.message} />
          </>
        )
      }
    </Loaded>
  );
}

function OpenLink({ league, code, showsInvite }: BigScreenLink & { league: LeagueDetail }) {
  const showInvite = useAction((isShown: boolean) => showInviteOnBigScreen(league.id, isShown));
  const address = `${friendsOrigin(league)}/screen#${code}`;
  return (
    <>
      <Card>
        <Text variant="cardTitle" selectable>
          {address}
        </Text>
        <Row>
          <ShareButton grow what="link" text={address} />
          <Button
            compact
            grow
            kind="secondary"
            icon="tv-outline"
            label="Open"
            onPress={() => Linking.openURL(address)}
          />
        </Row>
      </Card>
      {league.phase === 'setup' && (
        <SwitchRow
          label="Show the invite"
          hint="A QR code in the lobby while seats are open. Whoever is watching can then join."
          value={showsInvite}
          disabled={showInvite.isBusy}
          onChange={showInvite.run}
        />
      )}
      <Notice message={showInvite.error?.message} />
      <ConfirmedAction
        compact
        kind="quiet"
        label="Withdraw the link"
        send={() => withdrawBigScreenLink(league.id)}
        question={{
          title: 'Withdraw the link?',
          message: 'Every screen that is watching goes blank. You can make a new link.',
          confirmLabel: 'Withdraw',
          destructive: true,
        }}
      />
    </>
  );
}
