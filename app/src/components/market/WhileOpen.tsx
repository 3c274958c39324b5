import { Notice } from '@/components/Notice';
import type { Refusal } from '@fcl/core/refusal';
import type { ReactNode } from 'react';

/** Shows its controls, or in their place the reason that they are closed. */
export function WhileOpen({ closed, children }: { closed: Refusal | null; children?: ReactNode }) {
  return closed ? <Notice mood="neutral" icon="lock-closed-outline" message={closed.message} /> : children;
}
