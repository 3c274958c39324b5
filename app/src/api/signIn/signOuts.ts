import { serverUrl } from '@/api/serverUrl';
import { reportSignOut } from '@/services/accounts';
import { useSession } from '@/stores/session';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

/** Notes that the server must end this session. The note opens nothing, so it can wait on a shared device. */
export function oweSignOut(): void {
  const { token, owedSignOuts } = useSession.getState();
  if (!token) return;
  const owed = { server: serverUrl(), tokenHash: bytesToHex(sha256(utf8ToBytes(token))) };
  useSession.setState({ owedSignOuts: [...owedSignOuts, owed] });
}

/** Whatever does not get through stays owed. */
export function sendOwedSignOuts(): void {
  for (const owed of useSession.getState().owedSignOuts.filter(({ server }) => server === serverUrl())) {
    const forget = () =>
      useSession.setState(({ owedSignOuts }) => ({
        owedSignOuts: owedSignOuts.filter((other) => other !== owed),
      }));
    reportSignOut(owed.tokenHash).then(forget, () => undefined);
  }
}
