import type { Reception } from '@/api/spectate';
import type { Scene } from '@/components/bigScreen/scene';
import { colors } from '@/theme/tokens';
import { DraftOrder } from './DraftOrder';
import { Lobby } from './Lobby';
import { NewsLine } from './NewsLine';
import { Big, Box, Page } from './parts';
import { Stage, type StageProps } from './Stage';
import { TeamColumns } from './TeamColumns';

const OFF_AIR: Partial<Record<Reception, [title: string, advice: string]>> = {
  lost: ['The server is out of reach', 'This screen keeps trying by itself.'],
  full: ['Too many screens are watching', 'This one joins as soon as there is room.'],
  withdrawn: [
    'This link is not open',
    'It was withdrawn or mistyped. Ask the commissioner for the current one.',
  ],
};

export function OffAir({ reception }: { reception: Reception }) {
  const [title, advice] = OFF_AIR[reception] ?? ['Tuning in…'];
  return (
    <Page centered>
      <Big size="title" role="heading" center lines={3}>
        {title}
      </Big>
      <Big size="body" tone="muted" center lines={3}>
        {advice}
      </Big>
    </Page>
  );
}

interface Props extends Omit<StageProps, 'stage'> {
  scene: Scene;
  timeToGo: string | null;
  isLive: boolean;
}

export function Show({ scene, timeToGo, isLive, ...forStage }: Props) {
  const { title, progress, lobby, order, stage, news, board } = scene;
  return (
    <Page>
      <Box row="wide" gap={16}>
        <Box grow>
          <Big size="body" role="heading" tone="accent">
            {title}
          </Big>
        </Box>
        <Big size="body" role="status" tone={isLive ? 'muted' : 'bad'}>
          {isLive ? progress : 'Reconnecting…'}
        </Big>
      </Box>
      {lobby && <Lobby {...lobby} order={order} timeToGo={timeToGo} />}
      {stage && <Stage stage={stage} {...forStage} />}
      {stage && !board && (
        <Box grow pad={24} fill={colors.plumCard}>
          <DraftOrder {...order} columns={3} />
        </Box>
      )}
      {news && <NewsLine {...news} />}
      {board && <TeamColumns {...board} />}
    </Page>
  );
}
