import type { Avatar } from '@/components/Avatar';
import type { StageScene } from '@/components/bigScreen/stageScene';
import { Surface } from '@/theme/surface';
import { colors } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { Big, Box, useCanvas } from './parts';

const HEIGHT = 440;
/** A longer name would take two lines of the largest type beside the price and the clock. */
const LONGEST_LARGE_NAME = 12;
const FILLS = {
  turn: colors.plumCard,
  lot: colors.plumCard,
  rtm: colors.cream,
  sale: colors.brightGold,
  lastSale: colors.plumCard,
};

export interface StageProps {
  stage: StageScene;
  clock: { time: string; caption: string; isUrgent: boolean } | null;
  Portrait: typeof Avatar;
}

export function Stage({ stage, clock, Portrait }: StageProps) {
  const { unit, isUpright } = useCanvas();
  const { kind, player, title, detail, note, price, leader } = stage;
  const isCrowded = isUpright || (leader !== undefined && title.length > LONGEST_LARGE_NAME);
  return (
    <Surface value={kind === 'rtm' || kind === 'sale' ? 'light' : 'dark'}>
      <Box
        role="region"
        aria-label="Now"
        row="wide"
        gap={32}
        pad={32}
        fill={FILLS[kind]}
        style={isUpright ? { minHeight: 1.4 * HEIGHT * unit } : { height: HEIGHT * unit }}
      >
        <Box grow gap={16}>
          <Box row gap={28}>
            {player && <Portrait player={player} size={Math.round((isUpright ? 120 : 170) * unit)} />}
            <Box grow>
              <Big size={isCrowded ? 'heading' : 'title'} lines={2}>
                {title}
              </Big>
              <Big size="body" lines={2}>
                {detail}
              </Big>
            </Box>
          </Box>
          <Big
            size={kind === 'sale' || kind === 'lastSale' ? 'name' : 'body'}
            tone={kind === 'sale' ? 'heading' : 'accent'}
            lines={3}
          >
            {note}
          </Big>
        </Box>
        <Box row gap={isUpright ? 0 : 32} style={styles.figures}>
          {leader !== undefined && <Reading figure={String(price)} caption={leader} tone="accent" />}
          {kind === 'lastSale' && <Reading figure={String(price)} caption="Last sale" tone="accent" />}
          {kind === 'sale' ? (
            <Stamp price={price} />
          ) : (
            clock && (
              <Reading
                role="timer"
                figure={clock.time}
                caption={clock.caption}
                tone={clock.isUrgent ? 'bad' : 'heading'}
              />
            )
          )}
        </Box>
      </Box>
    </Surface>
  );
}

interface ReadingProps {
  figure: string;
  caption: string;
  tone: 'accent' | 'bad' | 'heading';
  role?: 'timer';
}

function Reading({ figure, caption, tone, role }: ReadingProps) {
  const { unit, isUpright } = useCanvas();
  return (
    <Box role={role} style={{ width: (isUpright ? 296 : 454) * unit }}>
      <Big size={isUpright || figure.length > 4 ? 'title' : 'figure'} tone={tone} center>
        {figure}
      </Big>
      <Big
        size={isUpright ? 'body' : 'name'}
        center
        lines={2}
        style={{ minHeight: (isUpright ? 90 : 110) * unit }}
      >
        {caption}
      </Big>
    </Box>
  );
}

function Stamp({ price }: Pick<StageScene, 'price'>) {
  const { isUpright } = useCanvas();
  return (
    <Box pad={32} fill={colors.plum} style={styles.stamp}>
      <Big size={price === null ? 'title' : 'heading'} color={colors.brightGold}>
        {price === null ? 'PICKED' : 'SOLD'}
      </Big>
      <Big size={isUpright ? 'title' : 'figure'} color={colors.white}>
        {price}
      </Big>
    </Box>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'center' },
  stamp: { alignItems: 'center', transform: [{ rotate: '-4deg' }] },
});
