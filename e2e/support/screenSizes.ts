export interface ScreenSize {
  viewport: { width: number; height: number };
  safeAreaInsets: { top: number; bottom: number };
}

export const SCREEN_SIZES = {
  phone: {
    viewport: { width: 390, height: 844 },
    safeAreaInsets: { top: 47, bottom: 34 },
  },
  smallPhone: {
    viewport: { width: 320, height: 568 },
    safeAreaInsets: { top: 20, bottom: 0 },
  },
  tablet: {
    viewport: { width: 1180, height: 820 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
  tabletPortrait: {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  },
} satisfies Record<string, ScreenSize>;

export type ScreenSizeName = keyof typeof SCREEN_SIZES;
