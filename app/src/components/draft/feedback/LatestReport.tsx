import { useRoom } from '@/components/draft/roomContext';
import { Notice } from '@/components/Notice';
import { useEffect, useState } from 'react';
import { describeEvent, type Report } from './describeEvent';
import { SoldBanner } from './SoldBanner';
import { useDraftChange } from './useDraftChange';

const SHOWN_MS = { sale: 3000, notice: 5000, spoken: 0 };

/** The latest sale or ruling, for as long as it is news. */
export function LatestReport() {
  const room = useRoom();
  const [report, setReport] = useState<Report | null>(null);
  useDraftChange(({ lastEvent }) => {
    const latest = lastEvent && describeEvent(lastEvent, room);
    if (latest && latest.kind !== 'spoken') setReport(latest);
  });
  useEffect(() => {
    if (!report) return;
    const timer = setTimeout(() => setReport(null), SHOWN_MS[report.kind]);
    return () => clearTimeout(timer);
  }, [report]);

  if (!report) return null;
  if (report.kind === 'sale') return <SoldBanner key={report.message} message={report.message} />;
  return <Notice mood="neutral" icon="megaphone-outline" message={report.message} />;
}
