import { type Invite, InviteCodeForm } from '@/components/join/InviteCodeForm';
import { TeamNameForm } from '@/components/join/TeamNameForm';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/navigation/routes';
import { useState } from 'react';

export function JoinLeagueScreen({ navigation, route }: ScreenProps<'JoinLeague'>) {
  const linkedCode = route.params?.code ?? '';
  const [invite, setInvite] = useState<Invite | null>(null);

  const openLeague = (leagueId: string) => navigation.replace('LeagueHome', { leagueId });
  const enter = (leagueId: string) => {
    const draftId = invite?.seat?.liveDraftId;
    if (!draftId) return openLeague(leagueId);
    navigation.reset({
      index: 2,
      routes: [
        { name: 'Home' },
        { name: 'LeagueHome', params: { leagueId } },
        { name: 'DraftRoom', params: { draftId } },
      ],
    });
  };
  const accept = (found: Invite) => {
    if (found.joinedLeagueId) return openLeague(found.joinedLeagueId);
    setInvite(found);
    // In the address, the code survives a reload.
    navigation.setParams({ code: found.code });
  };

  return (
    <Screen surface="dark">
      {invite?.code === linkedCode ? (
        <TeamNameForm
          invite={invite}
          onJoined={enter}
          onChangeCode={() => navigation.setParams({ code: undefined })}
        />
      ) : (
        <InviteCodeForm key={linkedCode} linkedCode={linkedCode} onFound={accept} />
      )}
    </Screen>
  );
}
