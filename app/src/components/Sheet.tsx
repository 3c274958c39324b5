import { showFocusedField } from '@/hooks/useIsKeyboardOpen';
import { useIsWide } from '@/hooks/useIsWide';
import { Surface } from '@/theme/surface';
import { colors, radius, space } from '@/theme/tokens';
import { type ReactNode, useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { SheetWindow } from './SheetWindow';
import { noteUncovering } from './taps/lastTap';
import { useTapGuard } from './taps/useTapGuard';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** These stay in view while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Floats at the top of the screen, above the sheet, and moves nothing. */
  overlay?: ReactNode;
}

/** A bottom sheet on a phone, a dialog on a wide screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children, header, footer, overlay }: Props) {
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const scrim = useTapGuard({ onPress: onClose });
  useLayoutEffect(() => noteUncovering, []);
  return (
    <SheetWindow title={title} onClose={onClose}>
      <Surface value="light">
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, isWide && styles.centered]}>
          <View style={[styles.sheet, isWide && styles.dialog, { paddingBottom: bottom + space.lg }]}>
            <Row style={styles.titleRow}>
              <Text variant="section" role="heading" aria-level={2} grow>
                {title}
              </Text>
              <IconButton bare icon="close-outline" label="Close" onPress={onClose} />
            </Row>
            {header ? <Column style={styles.content}>{header}</Column> : null}
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              onLayout={showFocusedField}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? <Column style={[styles.content, styles.footer]}>{footer}</Column> : null}
          </View>
          {overlay ? <View style={[styles.overlay, { top: top + space.sm }]}>{overlay}</View> : null}
          {/* Last, since a browser's focus starts on whatever comes first. */}
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} {...scrim} />
        </KeyboardAvoidingView>
      </Surface>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 560,
    maxHeight: '88%',
    gap: space.sm,
    borderTopLeftRadius: radius.pill,
    borderTopRightRadius: radius.pill,
    backgroundColor: colors.lavender,
  },
  overlay: { position: 'absolute', zIndex: 2, width: '96%', maxWidth: 480, pointerEvents: 'none' },
  dialog: { borderRadius: radius.pill },
  titleRow: { paddingTop: space.sm, paddingLeft: space.lg, paddingRight: space.xs },
  footer: { paddingTop: space.xs },
  content: { gap: space.md, paddingHorizontal: space.lg },
});
