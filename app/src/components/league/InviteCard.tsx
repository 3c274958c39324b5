import { Card } from '@/components/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { Column, Row } from '@/components/Layout';
import { inviteMessage } from '@/components/share/messages';
import { ShareButton } from '@/components/share/ShareButton';
import { Text } from '@/components/Text';
import { replaceInviteCode } from '@/services/members';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import { countOf } from '@fcl/core/text/phrases';
import { StyleSheet } from 'react-native';
import { joinLink } from './joinLink';

/** The invite code and link, for the commissioner, while teams can still join. */
export function InviteCard({ league, replaceable }: { league: LeagueDetail; replaceable?: boolean }) {
  const { inviteCode, phase, rules, teams } = league;
  if (!inviteCode || phase !== 'setup') return null;

  const open = rules.teamCount - teams.length;
  const link = joinLink(league, inviteCode);

  return (
    <Card>
      <Column gap={0}>
        <Text variant="caption">
          Invite code · {open > 0 ? `${countOf(open, 'seat')} left` : 'league full'}
        </Text>
        <Text variant="title" tone="accent" selectable style={styles.code}>
          {inviteCode}
        </Text>
      </Column>
      <ShareButton what="invite" text={inviteMessage(league, link)} />
      <Row>
        <ShareButton grow copies what="code" text={inviteCode} />
        <ShareButton grow copies what="link" text={link} />
      </Row>
      {replaceable && (
        <ConfirmedAction
          compact
          kind="quiet"
          icon="refresh-outline"
          label="Replace the code"
          send={() => replaceInviteCode(league.id)}
          question={{
            title: 'Replace the invite code?',
            message: `${inviteCode} and its link will stop working. Teams that have joined stay.`,
            confirmLabel: 'Replace',
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
