import { useIsWide } from '@/hooks/useIsWide';
import { space } from '@/theme/tokens';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from './TextField';

/** A box for several lines, as from a spreadsheet. */
export const PasteField = (props: ComponentProps<typeof TextField>) => (
  <TextField multiline autoCorrect={false} style={[styles.box, useIsWide() && styles.tall]} {...props} />
);

const styles = StyleSheet.create({
  box: { height: 110, paddingVertical: space.sm, textAlignVertical: 'top' },
  tall: { height: 200 },
});
