import { type ReactNode, useState } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { createStylesHook, metrics } from '@app/theme';

import { BackButton, Bar } from '../Bar';
import { Text } from '../Text';
import { ModalFooter } from './ModalFooter';
import { useBackTarget } from './useBackTarget';

export interface ScreenOptions {
  title: string;
  /**
   * `large` starts above the content and collapses into the bar (Android keeps it in the bar).
   * `inline` is always in the bar. `onScroll` appears there once the content has scrolled.
   */
  titleMode?: 'large' | 'inline' | 'onScroll';
  /** Defaults to the previous screen's title. */
  backTitle?: string;
  /** Replaces the Back button; `null` removes it. */
  leading?: ReactNode;
  /** Buttons on the right of the bar. */
  actions?: ReactNode;
  /** Stays under the bar while the content scrolls. */
  pinnedHeader?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** True for a route with the `modal` presentation, which on iOS starts below the status bar. */
  isModal?: boolean;
  /** Content is centred beyond this width. `Infinity` fills the screen. */
  maxWidth?: number;
  style?: StyleProp<ViewStyle>;
}

/** What the frame's scrolling child needs from it. */
export interface ScrollBinding {
  /** Goes first in the scrolling content. */
  largeTitle: ReactNode;
  contentContainerStyle: { paddingHorizontal: number; paddingBottom: number };
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For a list that reports its offset in place of scroll events. */
  onScrollOffsetChange: (offset: number) => void;
}

export interface ScreenFrameProps extends ScreenOptions {
  children: (binding: ScrollBinding) => ReactNode;
}

const COLLAPSE_OFFSET = 36;
const MODAL_TOP_PADDING = 6;

/** The bar, safe areas and centring of a screen. `Screen` and `ListScreen` add the usual scroll views. */
export function ScreenFrame({
  title,
  titleMode = 'inline',
  backTitle,
  leading,
  actions,
  pinnedHeader,
  footer,
  isModal = false,
  maxWidth = metrics.contentMaxWidth,
  style,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const backTarget = useBackTarget(title);
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(windowWidth);
  const [isScrolled, setIsScrolled] = useState(false);

  const gutter = Math.max((width - maxWidth) / 2, insets.left, insets.right);
  const gutterStyle = { paddingHorizontal: gutter };
  const isMaterial = Platform.OS === 'android';
  const hasLargeTitle = titleMode === 'large' && !isMaterial;
  const isTitleInContent = hasLargeTitle || titleMode === 'onScroll';
  const paddingTop =
    isModal && Platform.OS === 'ios' ? MODAL_TOP_PADDING : insets.top;
  const backButton = backTarget && (
    <BackButton
      title={backTitle ?? backTarget.title}
      onPress={backTarget.goBack}
    />
  );
  const paddedFooter = footer ? (
    <View style={[gutterStyle, { paddingBottom: bottomInset }]}>{footer}</View>
  ) : null;

  function onScrollOffsetChange(offset: number): void {
    setIsScrolled(offset > (isTitleInContent ? COLLAPSE_OFFSET : 0));
  }

  return (
    <View
      style={[styles.screen, style]}
      // A screen that is not displayed measures 0.
      onLayout={event =>
        setWidth(event.nativeEvent.layout.width || windowWidth)
      }
    >
      <View
        style={[
          styles.header,
          isScrolled && styles.scrolledHeader,
          gutterStyle,
          { paddingTop },
        ]}
      >
        <Bar
          title={isTitleInContent && !isScrolled ? undefined : title}
          leading={leading === undefined ? backButton : leading}
          actions={actions}
        />
        {pinnedHeader}
      </View>
      <View style={styles.content}>
        {children({
          largeTitle: hasLargeTitle ? (
            <Text
              role="heading"
              variant="largeTitle"
              numberOfLines={3}
              style={styles.largeTitle}
            >
              {title}
            </Text>
          ) : (
            <View style={styles.topSpacer} />
          ),
          contentContainerStyle: {
            ...gutterStyle,
            paddingBottom: metrics.margin + (footer ? 0 : bottomInset),
          },
          onScroll: event =>
            onScrollOffsetChange(event.nativeEvent.contentOffset.y),
          onScrollOffsetChange,
        })}
      </View>
      {isModal ? <ModalFooter>{paddedFooter}</ModalFooter> : paddedFooter}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: 'transparent',
  },
  scrolledHeader: { borderBottomColor: colors.separator },
  content: { flex: 1 },
  largeTitle: { marginHorizontal: metrics.margin, marginBottom: 10 },
  topSpacer: { height: 6 },
}));
