import { showFocusedField } from '@/hooks/useIsKeyboardOpen';
import { paletteOf, Surface, type SurfaceName } from '@/theme/surface';
import { colors, PAGE_WIDTH, space } from '@/theme/tokens';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, use, useTransition } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { PinningScrollView } from './Pinned';
import { ScreenFrame } from './screenFrame';

interface Props {
  surface: SurfaceName;
  children: ReactNode;
  /** `scroll` pads and scrolls; `list` pads, for a list that scrolls itself; `bare` leaves all layout to the screen. */
  layout?: 'scroll' | 'list' | 'bare';
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ surface, children, layout = 'scroll', footer }: Props) {
  const { hasHeader, headerHeight, hasTabBar } = use(ScreenFrame);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: hasHeader ? 0 : top,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const { page, border } = paletteOf(surface);
  return (
    <Surface value={surface}>
      <View style={[styles.fill, insets, { backgroundColor: page }]}>
        <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={headerHeight} style={styles.fill}>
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
    <PinningScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={showFocusedField}
      contentContainerStyle={[styles.page, styles.scrolling]}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={refresh} tintColor={colors.gold} />
      }
    >
      {children}
    </PinningScrollView>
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
