import type { MarketView } from '@fcl/core/protocol/market';
import { countOf } from '@fcl/core/text/phrases';
import { dropsNeeded, type Side } from '@fcl/core/trades/terms';
import { PlayerPicker } from './PlayerPicker';
import { movablePlayers } from './players';

interface Props {
  market: MarketView;
  side: Side;
  onChange: (drops: string[]) => void;
}

/** Asks whom to drop, if the trade would overfill this side's roster. */
export function DropPicker({ market, side, onChange }: Props) {
  const needed = dropsNeeded(market, side);
  if (needed === 0 && side.drops.length === 0) return null;
  return (
    <PlayerPicker
      market={market}
      label={`Drop ${countOf(needed, 'player')} to make room`}
      hint="Nobody is dropped unless the trade goes through."
      players={movablePlayers(market, side.teamId).filter(({ id }) => !side.sends.includes(id))}
      value={side.drops}
      onChange={onChange}
    />
  );
}
