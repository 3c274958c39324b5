import { serverUrl } from '@/api/serverUrl';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ConfirmedAction } from '@/components/ConfirmedAction';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { replaceInviteCode } from '@/services/members';
import type { LeagueDetail } from '@fcl/core/protocol/leagues';
import { countOf } from '@fcl/core/text/phrases';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share, StyleSheet } from 'react-native';
import { canShare } from './canShare';

const OWN_COMPUTER = /^https?:\/\/(localhost|127\.0\.0\.1)(:|$)/;

/** The invite code and link, for the commissioner, while teams can still join. */
export function InviteCard({ league, replaceable }: { league: LeagueDetail; replaceable?: boolean }) {
  const [copied, setCopied] = useState<string>();
  const { inviteCode, inviteOrigin, phase, rules, teams } = league;
  if (!inviteCode || phase !== 'setup') return null;

  const open = rules.teamCount - teams.length;
  const origin = (OWN_COMPUTER.test(serverUrl()) && inviteOrigin) || serverUrl();
  const link = `${origin}/join/${inviteCode}`;
  // A browser reports a dismissed share sheet as a failure.
  const share = () =>
    Share.share({ message: `Join ${league.name} with the code ${inviteCode}: ${link}` }).catch(() => null);
  const copyButton = (what: string, text: string) => (
    <Button
      grow
      compact
      kind="secondary"
      icon={copied === text ? 'checkmark-outline' : 'copy-outline'}
      label={copied === text ? 'Copied' : `Copy ${what}`}
      onPress={async () => setCopied((await setStringAsync(text)) ? text : undefined)}
    />
  );

  return (
    <Card>
      <Row>
        <Column gap={0} grow>
          <Text variant="caption">
            Invite code · {open > 0 ? `${countOf(open, 'place')} left` : 'league full'}
          </Text>
          <Text variant="title" tone="accent" selectable style={styles.code}>
            {inviteCode}
          </Text>
        </Column>
        {canShare() && <IconButton icon="share-outline" label="Share the invite" onPress={share} />}
      </Row>
      <Row>
        {copyButton('code', inviteCode)}
        {copyButton('link', link)}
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
