import { Surface } from '@/theme/surface';
import { radius, space } from '@/theme/tokens';
import { StyleSheet } from 'react-native';
import { type Mood, MOODS } from './Badge';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS: Record<Mood, IconName> = {
  neutral: 'information-circle-outline',
  attention: 'warning-outline',
  good: 'checkmark-circle-outline',
  bad: 'alert-circle-outline',
};

interface Props {
  /** Nothing is drawn without one. */
  message: string | null | undefined;
  mood?: Mood;
  icon?: IconName;
  action?: ButtonProps;
}

/** An inline message: by default, an error. */
export function Notice({ message, mood = 'bad', icon = ICONS[mood], action }: Props) {
  if (!message) return null;
  const { color, fill } = MOODS[mood];
  return (
    <Surface value="light">
      <Row
        role={mood === 'bad' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.notice, { backgroundColor: fill }]}
      >
        <Icon name={icon} color={color} />
        <Text variant="detail" color={color} grow>
          {message}
        </Text>
        {action && <Button kind="secondary" compact {...action} />}
      </Row>
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.control },
});
