import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAction } from '@/hooks/useAction';
import { exportCalendar } from '@/services/drafts';

export function CalendarButton({ leagueId }: { leagueId: string }) {
  const { run, isBusy, error } = useAction(() => exportCalendar(leagueId));
  return (
    <>
      <Notice message={error?.message} />
      <Button
        compact
        online
        kind="quiet"
        icon="calendar-outline"
        label="Add to calendar"
        busy={isBusy}
        onPress={run}
      />
    </>
  );
}
