import { useRoom } from '@/components/draft/roomContext';
import { distinctNames } from '@/format/distinctNames';
import { teamTags } from '@/format/teamTags';
import { useMemo } from 'react';

/** With room for fewer letters than this, initials say more than the start of a name. */
const LEAST_LETTERS = 7;

/** Names each team in about this many letters. */
export function useTeamTag(letters = 0): (teamId: string) => string {
  const { teams, isOwnTeam } = useRoom();
  return useMemo(() => {
    const names = teams.map(({ name }) => name);
    const tags = letters < LEAST_LETTERS ? teamTags(names) : distinctNames(names, letters);
    return (teamId) => (isOwnTeam(teamId) ? 'You' : (tags[teams.findIndex(({ id }) => id === teamId)] ?? ''));
  }, [teams, isOwnTeam, letters]);
}
