import { Column } from './Layout';
import { Text } from './Text';

/** A label over its detail, taking the free width of a row. */
export function RowText({ label, detail }: { label: string; detail?: string }) {
  return (
    <Column gap={0} grow>
      <Text variant="label">{label}</Text>
      {detail ? <Text variant="detail">{detail}</Text> : null}
    </Column>
  );
}
