import { Surface } from '@/theme/surface';
import { space, TOUCH_TARGET } from '@/theme/tokens';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { TextBox } from './TextField';

interface Props {
  label: string;
  value: string;
  onChange: (text: string) => void;
  onFocus?: () => void;
  grow?: boolean;
}

export function SearchBox({ label, value, onChange, onFocus, grow }: Props) {
  return (
    <Surface value="light">
      <Row grow={grow}>
        <TextBox
          label={label}
          placeholder={label}
          value={value}
          onChangeText={onChange}
          onFocus={onFocus}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.input}
        />
        <Glass />
        {value !== '' && <Clear onChange={onChange} />}
      </Row>
    </Surface>
  );
}

const Glass = memo(function Glass() {
  return (
    <View style={styles.glass}>
      <Icon name="search-outline" size={18} tone="muted" />
    </View>
  );
});

const Clear = memo(function Clear({ onChange }: Pick<Props, 'onChange'>) {
  return (
    <View style={styles.clear}>
      <IconButton bare icon="close-outline" label="Clear search" onPress={() => onChange('')} />
    </View>
  );
});

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingLeft: 38, paddingRight: TOUCH_TARGET },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
