import { MOST_FONT_SCALE } from '@/components/draft/Line';
import { useCanSend } from '@/components/draft/selectors';
import { Text } from '@/components/Text';
import { useDraft } from '@/stores/draft';

/** The line above the buttons: what was just refused, or else why they are as they are. */
export function Hint({ text }: { text?: string | null }) {
  const refusal = useDraft((draft) => draft.refusal?.message);
  const standing = useCanSend() ? text : 'Reconnecting to the room…';
  if (!refusal && !standing) return null;
  return (
    <Text
      variant="caption"
      center
      maxFontSizeMultiplier={MOST_FONT_SCALE}
      tone={refusal ? 'bad' : 'muted'}
      role={refusal ? 'alert' : undefined}
      aria-live={refusal ? 'assertive' : undefined}
    >
      {refusal ?? standing}
    </Text>
  );
}
