import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useRoom, useView } from '@/components/draft/roomContext';
import {
  refusalOf,
  useMyTeam,
  useRefusalOf,
  useRules,
  useSend,
  useSuggestedPrices,
  useTurn,
} from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { typedWholeNumber } from '@/format/typedNumber';
import { useColumnWidth } from '@/hooks/useIsWide';
import { useDraftStore } from '@/stores/draft';
import { isLargeJump } from '@fcl/core/draft/advice/isLargeJump';
import { leastBid } from '@fcl/core/draft/raises';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AmountField } from './AmountField';
import { DockButton } from './DockButton';

/** Below this width the largest raise makes way, or the main button would have no room for its amount. */
const FULL_ROW_WIDTH = 360;
/** For this long, a rival's leap counts as part of the next offer's own jump. */
const LEAP_MS = 700;

interface Props {
  playerId: string;
  /** The amount to beat. */
  price: number;
  /** Larger one-tap raises, largest first, beside the least one. */
  raises?: number[];
  fieldLabel: string;
  labelFor: (amount: number) => string;
  commandFor: (amount: number) => DraftCommand;
  caption?: string;
  hotkey?: string;
  /** The button that says no. */
  children?: ReactNode;
  onAccepted?: () => void;
}

/** Offers an exact amount by one tap or by typing, and asks first if it looks like a slip. */
export function AmountControls({ playerId, price, raises = [], labelFor, commandFor, ...props }: Props) {
  const { fieldLabel, caption, hotkey, children, onAccepted } = props;
  const room = useRoom();
  const store = useDraftStore();
  const send = useSend();
  const isNarrow = useColumnWidth() < FULL_ROW_WIDTH;
  const suggested = useSuggestedPrices()?.get(playerId) ?? 0;
  const least = leastBid(useRules(), price, useMyTeam());
  const priceBeforeLeap = useLagging(price);
  const isLeastRefused = useRefusalOf(commandFor(least)) !== null;
  const subject = `${useTurn()} ${playerId}`;
  const typed = useView(({ typedAmount }) => (typedAmount?.subject === subject ? typedAmount.text : ''));
  const type = useCallback((text: string) => room.typeAmount(subject, text), [room, subject]);
  const [doubted, setDoubted] = useState<number | null>(null);
  const amount = typed === '' ? least : typedWholeNumber(typed);
  const isAmount = amount >= 1;
  const label = isAmount ? labelFor(amount) : 'Check it';

  async function commit(offered: number) {
    setDoubted(null);
    if (!(await send(commandFor(offered)))) return;
    type('');
    Keyboard.dismiss();
    onAccepted?.();
  }

  function offer(offered: number) {
    const isAllowed = refusalOf(store.getState(), room, commandFor(offered)) === null;
    return isAllowed && isLargeJump(priceBeforeLeap.current, offered, suggested)
      ? setDoubted(offered)
      : commit(offered);
  }

  const offerAmount = () =>
    isAmount ? offer(amount) : store.getState().refuse(`“${typed}” was not sent. Use a whole number from 1.`);

  return (
    <Row style={styles.row}>
      {children}
      <AmountField
        label={fieldLabel}
        placeholder={price === 0 ? 'Price' : 'Other'}
        value={typed}
        isInvalid={!isAmount}
        onChange={type}
        onSubmit={typed === '' ? undefined : offerAmount}
      />
      {raises.slice(isNarrow ? 1 : 0).map((raise) => (
        <Raise
          key={raise}
          by={raise}
          to={price + raise}
          labelFor={labelFor}
          commandFor={commandFor}
          onOffer={offer}
        />
      ))}
      <DockButton
        main
        label={label}
        caption={caption}
        spoken={caption && `${label} ${caption}`}
        // What the manager types needs no time to be noticed.
        means={`${subject} ${price}`}
        hotkey={hotkey}
        disabled={isLeastRefused}
        onPress={offerAmount}
      />
      {doubted !== null && (
        <ConfirmDialog
          title={`Offer ${doubted}?`}
          message={`That is a large jump. The suggested price for ${room.playerName(playerId)} is ${suggested}.`}
          confirmLabel={`Yes, ${doubted}`}
          onConfirm={() => commit(doubted)}
          onCancel={() => setDoubted(null)}
        />
      )}
    </Row>
  );
}

type RaiseProps = Pick<Props, 'labelFor' | 'commandFor'> & {
  by: number;
  to: number;
  onOffer: (amount: number) => unknown;
};

function Raise({ by, to, labelFor, commandFor, onOffer }: RaiseProps) {
  const isRefused = useRefusalOf(commandFor(to)) !== null;
  return (
    <DockButton
      square
      label={String(to)}
      caption={`+${by}`}
      spoken={`${labelFor(to)} (+${by})`}
      means={JSON.stringify(commandFor(to))}
      disabled={isRefused}
      onPress={() => onOffer(to)}
    />
  );
}

function useLagging(price: number) {
  const lagging = useRef(price);
  useEffect(() => {
    const timer = setTimeout(() => (lagging.current = price), LEAP_MS);
    return () => clearTimeout(timer);
  }, [price]);
  return lagging;
}

const styles = StyleSheet.create({ row: { gap: 6 } });
