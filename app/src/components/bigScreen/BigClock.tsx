import { useClockReading } from '@/components/draft/hero/useClockReading';
import { formatCountdown } from '@/format/duration';
import { Big, Box, useCanvas } from './parts';

export function BigClock() {
  const { unit, isUpright } = useCanvas();
  const reading = useClockReading();
  if (!reading) return null;
  const { seconds, caption, isUrgent } = reading;
  return (
    <Box role="timer" style={!isUpright && { minWidth: 440 * unit }}>
      <Big size="figure" tone={isUrgent ? 'bad' : 'heading'} center>
        {formatCountdown(seconds)}
      </Big>
      <Big
        size="name"
        tone={isUrgent || caption === 'Paused' ? 'bad' : 'muted'}
        center
        style={{ minHeight: 110 * unit }}
      >
        {caption}
      </Big>
    </Box>
  );
}
