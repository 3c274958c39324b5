import { Button } from '@/components/Button';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Share } from 'react-native';
import { canShare } from './canShare';

interface Props {
  /** Follows "Share" or "Copy". */
  what: string;
  text: string;
  /** Copies even where there is a share sheet. */
  copies?: boolean;
  grow?: boolean;
}

/** Hands text to the system's share sheet, or copies it where there is none. */
export function ShareButton({ what, text, copies = !canShare(), grow }: Props) {
  const [tried, setTried] = useState<{ text: string; wasCopied: boolean }>();
  const outcome = tried?.text === text ? tried : undefined;
  const copy = async () => setTried({ text, wasCopied: await setStringAsync(text) });
  // A browser reports a dismissed share sheet as a failure.
  const share = () => Share.share({ message: text }).catch(() => null);
  return (
    <Button
      compact
      grow={grow}
      kind="secondary"
      icon={outcome?.wasCopied ? 'checkmark-outline' : copies ? undefined : 'share-outline'}
      label={outcome ? (outcome.wasCopied ? 'Copied' : 'Not copied') : `${copies ? 'Copy' : 'Share'} ${what}`}
      onPress={copies ? copy : share}
    />
  );
}
