import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * A style for each of a few values, created once. The web build turns a created style into classes,
 * but must translate a plain object again at every drawing.
 */
export function styleFor<Value, Style extends TextStyle | ViewStyle>(describe: (value: Value) => Style) {
  const created = new Map<Value, Style>();
  return (value: Value) => {
    if (!created.has(value)) created.set(value, StyleSheet.create({ style: describe(value) }).style);
    return created.get(value);
  };
}

export const fillOf = styleFor((backgroundColor: string) => ({ backgroundColor }));
