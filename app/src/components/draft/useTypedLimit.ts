import { typedWholeNumber } from '@/format/typedNumber';
import { useDraft } from '@/stores/draft';
import { limitOn } from '@fcl/core/draft/instructions';
import { instructionsSchema } from '@fcl/core/protocol/draftInstructions';
import { useEffect, useEffectEvent, useState } from 'react';
import { type LimitList, setLimit, useChangeInstructions, useInstructions } from './useInstructions';

/** A limit as it is being typed. What was typed is saved, or refused aloud, when its field goes away. */
export function useTypedLimit(list: LimitList, playerId: string, label: string) {
  const saved = String(limitOn(useInstructions()[list], playerId)?.amount ?? '');
  const change = useChangeInstructions();
  const refuse = useDraft((draft) => draft.refuse);
  const [typed, type] = useState<string>();
  const text = typed ?? saved;
  const amount = instructionsSchema.shape[list].element.shape.amount.safeParse(typedWholeNumber(text));
  const fault = amount.error?.issues[0]?.message;

  function store(limit: number | null) {
    type(undefined);
    change(setLimit(list, playerId, limit));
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
