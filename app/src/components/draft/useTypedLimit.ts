import { typedWholeNumber } from '@/format/typedNumber';
import { useDraft } from '@/stores/draft';
import { amountOf, type LimitKind, withLimit } from '@fcl/core/draft/plan/limits';
import { limitSchema } from '@fcl/core/protocol/draftInstructions';
import { useEffect, useEffectEvent, useState } from 'react';
import { useChangeInstructions, useInstructions } from './useInstructions';

/** A limit as it is being typed. What was typed is saved, or refused aloud, when its field goes away. */
export function useTypedLimit(kind: LimitKind, playerId: string, label: string) {
  const saved = String(amountOf(useInstructions(), kind, playerId) ?? '');
  const change = useChangeInstructions();
  const refuse = useDraft((draft) => draft.refuse);
  const [typed, type] = useState<string>();
  const text = typed ?? saved;
  const amount = limitSchema.shape.amount.safeParse(typedWholeNumber(text));
  const fault = amount.error?.issues[0]?.message;

  function store(limit: number | null) {
    type(undefined);
    change((current) => withLimit(current, kind, playerId, limit));
  }

  function keep() {
    if (text === saved) return type(undefined);
    if (text === '' || amount.success) return store(amount.data ?? null);
    type(undefined);
    refuse(`“${label} ${text}” was not saved. ${fault}`);
  }
  const keepOnLeaving = useEffectEvent(keep);
  useEffect(() => () => keepOnLeaving(), []);

  return { saved, text, fault, type, keep, clear: () => store(null) };
}
