import { useTeamsInCare } from '@/components/draft/night/PlayingFor';
import { useRoom } from '@/components/draft/roomContext';
import { useStatus } from '@/components/draft/selectors';
import { useDraftSound } from '@/stores/draftSound';
import { teamOnClock } from '@fcl/core/draft/teams';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { Announcer } from './Announcer';
import { CueFlash, flash } from './CueFlash';
import { type Cue, cueFor } from './cueFor';
import { describeEvent } from './describeEvent';
import { useDraftChange } from './useDraftChange';
import { useSound } from './useSound';
import { useStayAwake } from './useStayAwake';
import matchSound from '../../../../assets/sounds/match.wav';
import outbidSound from '../../../../assets/sounds/outbid.wav';
import turnSound from '../../../../assets/sounds/turn.wav';

const CUES: Record<Cue, { words: string; buzz: NotificationFeedbackType }> = {
  turn: { words: 'It is your turn.', buzz: NotificationFeedbackType.Success },
  outbid: { words: 'You have been outbid.', buzz: NotificationFeedbackType.Warning },
  match: { words: 'Answer now.', buzz: NotificationFeedbackType.Error },
};

/** How the room calls for attention: it lights up, sounds, vibrates, speaks and keeps the screen on. */
export function Cues() {
  const room = useRoom();
  const inCare = useTeamsInCare();
  const [speech, setSpeech] = useState('');
  const play = { turn: useSound(turnSound), outbid: useSound(outbidSound), match: useSound(matchSound) };
  useStayAwake(useStatus() !== 'done');
  useEffect(() => () => flash(null), []);

  useDraftChange(({ state, lastEvent }, before) => {
    const playedIds = [room.myTeamId, ...inCare].filter((id) => !state.autoTeamIds.includes(id));
    const cue = playedIds.map((id) => cueFor(before.state, state, id)).find(Boolean) ?? null;
    const leads = state.lot?.highBid.teamId === room.myTeamId;
    if (cue || leads || state.turn !== before.state.turn) flash(cue);
    if (cue)
      void Promise.allSettled([
        notificationAsync(CUES[cue].buzz),
        useDraftSound.getState().isMuted || play[cue](),
      ]);

    const isNewTurn = state.turn !== before.state.turn && !state.lot && teamOnClock(state) !== null;
    const next = cue ? CUES[cue].words : isNewTurn && `${room.teamName(state.turnTeamId)} is on the clock.`;
    const sentences = [lastEvent && describeEvent(lastEvent, room)?.message, next].filter(Boolean);
    if (sentences.length > 0) setSpeech(sentences.join(' '));
  });

  return (
    <>
      <Announcer text={speech} />
      <CueFlash />
    </>
  );
}
