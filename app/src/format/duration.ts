import { HOUR, MINUTE } from '@fcl/core/time';

/** "0:09" for a turn; "2d 5h" or "3h 20m" for the wait until the draft. */
export function formatCountdown(seconds: number): string {
  const [minutes, hours] = [Math.floor(seconds / 60), Math.floor(seconds / 3600)];
  if (hours >= 24) return `${Math.floor(hours / 24)}d ${hours % 24}h`;
  if (hours >= 1) return `${hours}h ${minutes % 60}m`;
  return `${minutes}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatTimeLeft(ms: number): string {
  const roundedUp = Math.ceil(ms / MINUTE) * MINUTE;
  const [hours, minutes] = [Math.floor(roundedUp / HOUR), (roundedUp % HOUR) / MINUTE];
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'left'].filter(Boolean).join(' ');
}
