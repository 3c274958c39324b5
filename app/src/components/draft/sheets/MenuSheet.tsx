import { FinishMock } from '@/components/draft/MockControls';
import { useRoom } from '@/components/draft/roomContext';
import {
  useCanSend,
  useIsOnAuto,
  useMyTeam,
  useRules,
  useSend,
  useStatus,
} from '@/components/draft/selectors';
import { RAISE_HINTS } from '@/components/league/draftHints';
import { ListCard } from '@/components/ListCard';
import { CareSwitch } from '@/components/seats/CareSwitch';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { AUCTION_BUDGET } from '@fcl/core/protocol/constants';
import type { DraftState } from '@fcl/core/protocol/draftState';
import { listSquadRules } from '@fcl/core/protocol/rules/squadRules';
import { listOf, countOf } from '@fcl/core/text/phrases';
import { useNavigation } from '@react-navigation/native';
import { RoomSheet } from './RoomSheet';
import { Shortcuts } from './Shortcuts';

function explainRules({
  draftType,
  rosterSize,
  pickSeconds,
  bidSeconds,
  rtmSeconds,
  rtmCards,
  rtmStyle,
  raises,
  squadRules,
}: DraftState['rules']) {
  const limits = listOf(listSquadRules(squadRules));
  const squads = limits ? [`Squad rules: ${limits}.`] : [];
  if (draftType === 'snake') {
    return [
      `${rosterSize} rounds, and the order reverses in each.`,
      `You have ${pickSeconds} s to pick. After that you get the first in your queue, or else the best available.`,
      ...squads,
    ];
  }
  const raise = rtmStyle === 'finalRaise' ? ' The winner may then raise once, and you may match again.' : '';
  return [
    `Buy ${rosterSize} players with ${AUCTION_BUDGET}. Your maximum bid holds back 1 for each open spot.`,
    `Teams nominate in turn. Each bid resets the clock to ${bidSeconds} s; a lot closes sooner if every rival passes. A price like ~120 is a suggestion.`,
    ...(raises === 'stepped' ? [RAISE_HINTS.stepped] : []),
    ...squads,
    ...(rtmCards > 0
      ? [
          `Right to Match: when a rival wins a player from your loyal franchise, you have ${rtmSeconds} s to take him at that price.${raise} Each team starts with ${countOf(rtmCards, 'card')}.`,
        ]
      : []),
  ];
}

export function MenuSheet() {
  const { name, leagueId, myTeamId, playsFor, canControl, teamName, openSheet, closeSheet } = useRoom();
  const navigation = useNavigation();
  const team = useMyTeam();
  const rules = useRules();
  const status = useStatus();
  const isOnAuto = useIsOnAuto(myTeamId);
  const canSend = useCanSend();
  const send = useSend();

  return (
    <RoomSheet title={name}>
      <FinishMock />
      {status !== 'done' && (
        <SwitchRow
          label={playsFor ? `Auto mode for ${teamName(playsFor)}` : 'Auto mode'}
          hint={`Follows ${playsFor ? 'its own' : 'your'} queue and limits, then drafts as a bot would. Everyone sees that it is on.`}
          isMove
          value={isOnAuto}
          disabled={!canSend}
          onChange={(on) => send({ type: 'setAuto', teamId: myTeamId, on })}
        />
      )}
      {leagueId && team && !canControl && status !== 'done' && (
        <CareSwitch isMine leagueId={leagueId} team={team} />
      )}
      <ListCard
        title={playsFor ? teamName(playsFor) : 'My squad'}
        subline="Players, roles and projected ranks"
        onPress={() => openSheet({ name: 'team', teamId: myTeamId })}
      />
      {canControl && status !== 'pending' && (
        <ListCard
          title="Commissioner tools"
          subline={`Correct, rewind${leagueId && status !== 'done' ? ', call, finish' : ''} or reset the draft`}
          onPress={() => openSheet({ name: 'tools' })}
        />
      )}
      {canControl && leagueId && (
        <ListCard
          title="Seats"
          subline="Draft for a friend, or hand them a team"
          onPress={() => {
            closeSheet();
            navigation.navigate('LeagueSettingsSection', { leagueId, section: 'members' });
          }}
        />
      )}
      {rules.draftType === 'auction' && status !== 'done' && <Shortcuts />}
      {canControl && leagueId && (
        <ListCard
          title="Big screen"
          subline="A link for a television or a spectator"
          onPress={() => openSheet({ name: 'bigScreen' })}
        />
      )}
      <Section title="How it works">
        {explainRules(rules).map((rule) => (
          <Text key={rule} variant="detail">
            {rule}
          </Text>
        ))}
      </Section>
    </RoomSheet>
  );
}
