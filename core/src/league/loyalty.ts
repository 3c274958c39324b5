import type { LeagueRules } from '@fcl/core/protocol/leagueRules';
import { fieldsRefusal, type Refusal } from '@fcl/core/refusal';
import { includedFranchises } from './sizes';

type Rules = Pick<LeagueRules, 'draftType' | 'rtmCards' | 'excludedRealTeamIds'>;

/** Loyalty does nothing but open Right to Match. */
export const usesLoyalty = (rules: Rules) => rules.draftType === 'auction' && rules.rtmCards > 0;

export function loyaltyRefusal(
  rules: Rules,
  team: { loyalRealTeamId: string | null },
  { realTeamId, seen }: Record<'realTeamId' | 'seen', string | null>,
  realTeams: readonly { id: string }[],
): Refusal | null {
  if (seen !== team.loyalRealTeamId)
    return {
      code: 'changedElsewhere',
      message: 'That loyalty was just changed elsewhere. Check it and choose again.',
    };
  const isOffered =
    realTeamId === null ||
    includedFranchises(realTeams, rules.excludedRealTeamIds).some(({ id }) => id === realTeamId);
  return fieldsRefusal({ realTeamId: isOffered ? null : 'That franchise is not part of this league.' });
}
