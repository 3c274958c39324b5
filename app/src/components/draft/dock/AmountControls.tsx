import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useRoom } from '@/components/draft/roomContext';
import { refusalOf, useRefusalOf, useSuggestedPrices } from '@/components/draft/selectors';
import { Row } from '@/components/Layout';
import { useDraftStore } from '@/stores/draft';
import { isLargeJump } from '@fcl/core/draft/advice/isLargeJump';
import type { DraftCommand } from '@fcl/core/protocol/draftCommands';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AmountField } from './AmountField';
import { DockButton } from './DockButton';

/** How long a new price takes to be noticed. */
const NOTICING_MS = 700;

interface Props {
  playerId: string;
  /** The amount to beat. */
  price: number;
  /** Larger one-tap raises, beside the least one. */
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
export function AmountControls(props: Props) {
  const {
    playerId,
    price,
    raises = [],
    fieldLabel,
    labelFor,
    commandFor,
    caption,
    hotkey,
    children,
    onAccepted,
  } = props;
  const room = useRoom();
  const store = useDraftStore();
  const suggested = useSuggestedPrices()?.get(playerId) ?? 0;
  const noticedPrice = useNoticed(price);
  const isLeastRefused = useRefusalOf(commandFor(price + 1)) !== null;
  const [typed, setTyped] = useState('');
  const [doubted, setDoubted] = useState<number | null>(null);
  const amount = typed === '' ? price + 1 : Number(typed);

  async function commit(offered: number) {
    setDoubted(null);
    if (!(await store.getState().send(commandFor(offered)))) return;
    setTyped('');
    Keyboard.dismiss();
    onAccepted?.();
  }

  function offer(offered: number) {
    const isAllowed = refusalOf(store.getState(), room, commandFor(offered)) === null;
    if (isAllowed && isLargeJump(noticedPrice.current, offered, suggested)) setDoubted(offered);
    else void commit(offered);
  }

  return (
    <Row style={styles.row}>
      {children}
      <AmountField
        label={fieldLabel}
        placeholder={price === 0 ? 'Price' : 'Other'}
        value={typed}
        onChange={setTyped}
        onSubmit={() => offer(amount)}
      />
      {raises.map((raise) => (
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
        label={labelFor(amount)}
        caption={caption}
        spoken={caption && `${labelFor(amount)} ${caption}`}
        hotkey={hotkey}
        disabled={isLeastRefused}
        onPress={() => offer(amount)}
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
  onOffer: (amount: number) => void;
};

function Raise({ by, to, labelFor, commandFor, onOffer }: RaiseProps) {
  const isRefused = useRefusalOf(commandFor(to)) !== null;
  return (
    <DockButton
      label={String(to)}
      caption={`+${by}`}
      spoken={`${labelFor(to)} (+${by})`}
      disabled={isRefused}
      onPress={() => onOffer(to)}
    />
  );
}

/** The price a moment ago. If a rival leaps just before a tap, the tap is a large jump from this one. */
function useNoticed(price: number) {
  const noticed = useRef(price);
  useEffect(() => {
    const timer = setTimeout(() => (noticed.current = price), NOTICING_MS);
    return () => clearTimeout(timer);
  }, [price]);
  return noticed;
}

const styles = StyleSheet.create({ row: { gap: 6 } });
