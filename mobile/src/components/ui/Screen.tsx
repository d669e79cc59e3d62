import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, themedSheet } from '@/lib/theme';
import { PullToRefresh } from './PullToRefresh';
import { Text } from './Text';

interface Props {
  /** The hero title of a screen with no header. */
  title?: string;
  /** Sits at the right of the title. */
  titleAction?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  refresh?: () => Promise<unknown>;
  /** False when a child scrolls by itself, as a long list does. */
  scrolls?: boolean;
  children: ReactNode;
}

export function Screen({ title, titleAction, footer, refresh, scrolls = true, children }: Props) {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const bottom = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const edges = {
    paddingTop: title === undefined && headerHeight > 0 ? 0 : insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const hero = title !== undefined && (
    <View style={styles.hero}>
      <Text role="heading" preset="hero" style={styles.title}>
        {title}
      </Text>
      {titleAction}
    </View>
  );
  const clearance = footer ? 0 : bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={[styles.page, edges]}
    >
      {scrolls ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <PullToRefresh refresh={refresh} />}
          contentContainerStyle={[styles.content, { paddingBottom: clearance + space.section }]}
        >
          {hero}
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.fixed, { paddingBottom: clearance }]}>
          {hero}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, 15) }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useSheet = themedSheet((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    ...column,
    flexGrow: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.small,
    gap: space.section,
  },
  fixed: { flex: 1, gap: space.medium },
  hero: { flexDirection: 'row', alignItems: 'center', paddingTop: space.gutter },
  title: { flex: 1 },
  footer: { ...column, paddingHorizontal: space.gutter, paddingTop: space.small, gap: space.tight },
}));
