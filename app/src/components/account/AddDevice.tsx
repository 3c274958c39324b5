import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ShareButton } from '@/components/share/ShareButton';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatTime } from '@/format/time';
import { useAction } from '@/hooks/useAction';
import { approveDevice } from '@/services/accounts';
import { radius } from '@/theme/tokens';
import type { Approval } from '@fcl/core/protocol/accounts';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

/** Lets a second phone or laptop in, with no code from a mail or from the host. */
export function AddDevice() {
  const [approval, setApproval] = useState<Approval>();
  const approve = useAction(approveDevice, setApproval);
  return (
    <>
      <Notice message={approve.error?.message} />
      <Button
        online
        kind="secondary"
        icon="qr-code-outline"
        label="Add a device"
        busy={approve.isBusy}
        onPress={approve.run}
      />
      {approval && (
        <Sheet title="Add a device" onClose={() => setApproval(undefined)}>
          <Text center>Scan this with your other device, then choose Sign in.</Text>
          <Image
            source={approval.qrImage}
            accessibilityLabel="A QR code of the link"
            cachePolicy="none"
            style={styles.qr}
          />
          <ShareButton what="link" text={approval.link} />
          <Text center>Or enter your email there, then this code:</Text>
          <Text variant="section" center selectable>
            {approval.code}
          </Text>
          <Text variant="detail" center>
            It opens your account, so keep it to yourself. It works once, until{' '}
            {formatTime(approval.expiresAt)}.
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  qr: { width: 200, height: 200, alignSelf: 'center', borderRadius: radius.control },
});
