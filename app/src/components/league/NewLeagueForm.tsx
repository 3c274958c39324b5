import { Button } from '@/components/Button';
import { ChipsField } from '@/components/ChipsField';
import { DateTimeField } from '@/components/DateTimeField';
import { Column } from '@/components/Layout';
import { Notice } from '@/components/Notice';
import { NumberField, rangeOf } from '@/components/NumberField';
import { Screen } from '@/components/Screen';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import { UnsavedChanges } from '@/components/UnsavedChanges';
import { deviceTimeZone, formatDay } from '@/format/time';
import { useForm } from '@/hooks/useForm';
import { useServerData } from '@/hooks/useServerData';
import { createLeague } from '@/services/leagues';
import { tournamentQuery } from '@/services/tournaments';
import { settingLabel } from '@fcl/core/league/describeSettings';
import { DEFAULT_PICK_SECONDS } from '@fcl/core/league/newLeague';
import { mostTeams, poolSize, suggestSizes } from '@fcl/core/league/sizes';
import { MIN_TEAMS } from '@fcl/core/protocol/constants';
import type { Tournament } from '@fcl/core/protocol/cricket';
import { type NewLeague, newLeagueSchema } from '@fcl/core/protocol/leagues';
import { DRAFT_TYPE_LABELS } from '@fcl/core/protocol/rules/draftRules';
import type { TournamentDetail } from '@fcl/core/protocol/tournaments';
import { countOf } from '@fcl/core/text/phrases';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { DRAFT_TYPE_HINTS, PICK_TIMER_HINTS, yourTimeHint } from './draftHints';
import { TimeZoneField } from './TimeZoneField';

interface Props {
  tournaments: Tournament[];
  onCreated: (league: { leagueId: string }) => void;
}

const KIND_NOTES = {
  real: '',
  practice: 'Practice: real players, simulated matches. ',
  replay: 'A replay of a past tournament. ',
};

function describeTournament({ tournament, realTeams, matches }: TournamentDetail): string {
  const ahead = matches.filter((match) => match.status === 'scheduled');
  const fixtures = ahead[0]
    ? `${countOf(ahead.length, 'match', 'matches')} from ${formatDay(ahead[0].startAt)}`
    : 'no match scheduled';
  return `${KIND_NOTES[tournament.kind]}${countOf(poolSize(realTeams), 'player')}, ${fixtures}.`;
}

function describeSizes(teamCount: number, { realTeams }: TournamentDetail): string | undefined {
  const most = mostTeams(poolSize(realTeams));
  if (most < MIN_TEAMS)
    return 'This tournament has too few players for a league. Its squads may not be loaded yet.';
  if (!(teamCount >= MIN_TEAMS && teamCount <= most)) return `This tournament has room for up to ${most}.`;
  const { rosterSize, starters } = suggestSizes({ teamCount, excludedRealTeamIds: [] }, realTeams);
  return `Rosters of ${rosterSize}, with ${starters} starting.`;
}

export function NewLeagueForm({ tournaments, onCreated }: Props) {
  const [initial] = useState<NewLeague>(() => ({
    tournamentId: tournaments[0]?.id ?? '',
    name: '',
    teamName: '',
    teamCount: 6,
    draftType: 'snake',
    pickSeconds: DEFAULT_PICK_SECONDS,
    draftAt: startOfHour(addHours(Date.now(), 2)).getTime(),
    timeZone: deviceTimeZone(),
  }));
  const form = useForm({ initial, schema: newLeagueSchema, send: createLeague, onDone: onCreated });
  const { tournamentId, teamCount, draftType, draftAt, timeZone } = form.values;
  const cricket = useServerData(tournamentQuery(tournamentId)).data;

  const choices = tournaments.map(({ id, name, season, status }) => ({
    value: id,
    label: `${name} ${season}`,
    detail: status === 'live' ? 'Under way' : 'Upcoming',
  }));
  const setting = <Name extends 'teamCount' | 'draftType' | 'pickSeconds' | 'draftAt' | 'timeZone'>(
    name: Name,
  ) => ({
    label: settingLabel(name),
    ...form.field(name),
  });
  const hasErrors = Object.keys(form.errors).length > 0;
  const footer = (
    <>
      <Notice message={hasErrors ? 'Correct the marked fields above.' : form.message} />
      <Button online label="Create league" busy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Screen surface="light" footer={footer}>
      <UnsavedChanges form={form} />
      <Column gap="lg">
        <SelectField
          label="Tournament"
          choices={choices}
          hint={cricket && describeTournament(cricket)}
          {...form.field('tournamentId')}
        />
        <TextField label="League name" autoCapitalize="words" {...form.text('name')} />
        <TextField label="Your team's name" autoCapitalize="words" {...form.text('teamName')} />
        <NumberField
          {...setting('teamCount')}
          min={MIN_TEAMS}
          max={mostTeams(cricket ? poolSize(cricket.realTeams) : Infinity)}
          unit="including yours"
          hint={cricket && describeSizes(teamCount, cricket)}
        />
        <ChipsField {...setting('draftType')} labels={DRAFT_TYPE_LABELS} hint={DRAFT_TYPE_HINTS[draftType]} />
        <NumberField
          {...setting('pickSeconds')}
          {...rangeOf(newLeagueSchema.shape.pickSeconds)}
          step={15}
          unit="seconds"
          hint={PICK_TIMER_HINTS[draftType]}
        />
        <DateTimeField {...setting('draftAt')} hint={yourTimeHint(draftAt, timeZone)} />
        <TimeZoneField {...setting('timeZone')} />
      </Column>
    </Screen>
  );
}
