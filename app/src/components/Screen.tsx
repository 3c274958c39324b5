import { useScreenInsets } from '@/hooks/useScreenInsets';
import { paletteOf, Surface, type SurfaceName } from '@/theme/surface';
import { colors, PAGE_WIDTH, space } from '@/theme/tokens';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, use, useTransition } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { OfflineBanner } from './OfflineBanner';

interface Props {
  surface: SurfaceName;
  children: ReactNode;
  /** `scroll` pads and scrolls; `list` pads, for a list that scrolls itself; `bare` leaves all layout to the screen. */
  layout?: 'scroll' | 'list' | 'bare';
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ surface, children, layout = 'scroll', footer }: Props) {
  const insets = useScreenInsets();
  const { page, border } = paletteOf(surface);
  return (
    <Surface value={surface}>
      <View style={[styles.fill, insets, { backgroundColor: page }]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={use(HeaderHeightContext)}
          style={styles.fill}
        >
          <OfflineBanner />
          {layout === 'scroll' ? (
            <ScrollingPage>{children}</ScrollingPage>
          ) : (
            <View style={[styles.fill, layout === 'list' && [styles.page, styles.list]]}>{children}</View>
          )}
          {footer ? (
            <View style={[styles.footer, { borderColor: border }]}>
              <View style={[styles.page, styles.footerContent]}>{footer}</View>
            </View>
          ) : null}
        </KeyboardAvoidingView>
      </View>
    </Surface>
  );
}

function ScrollingPage({ children }: { children: ReactNode }) {
  const queryClient = useQueryClient();
  const [isRefreshing, startRefresh] = useTransition();
  const refresh = () => startRefresh(() => queryClient.invalidateQueries());
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.page, styles.scrolling]}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.gold} />
      }
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { width: '100%', maxWidth: PAGE_WIDTH, alignSelf: 'center', gap: space.md, padding: space.lg },
  scrolling: { flexGrow: 1 },
  list: { paddingBottom: 0 },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: space.sm, paddingVertical: space.sm },
});
