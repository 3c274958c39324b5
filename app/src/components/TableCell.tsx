import { StyleSheet, View } from 'react-native';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface CellContent {
  text: string | number;
  /** A smaller second line. */
  note?: string;
  onPress?: () => void;
}

interface Props {
  cell: CellContent;
  /** Given for a figure, and not for a row's name. */
  width?: number;
  subject?: string;
}

export function TableCell({ cell: { text, note, onPress }, width, subject }: Props) {
  const Box = onPress ? Tappable : View;
  const isFigure = width !== undefined;
  return (
    <Box
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={subject && [`${subject}: ${text}`, note].filter(Boolean).join(', ')}
      onPress={onPress}
      style={isFigure ? { width } : styles.name}
    >
      <Text variant="label" figures={isFigure} numberOfLines={note ? 1 : 2} style={isFigure && styles.right}>
        {text}
      </Text>
      {note ? (
        <Text variant="caption" figures={isFigure} numberOfLines={1} style={isFigure && styles.right}>
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, right: { textAlign: 'right' } });
