import type { TextStyle } from 'react-native';

export const metrics = {
  /** The side margin of cards and the padding inside rows. */
  margin: 16,
  cardGap: 24,
  cardRadius: 8,
  tileRadius: 6,
  rowHeight: 50,
  touchTarget: 44,
  tabletWidth: 768,
  contentMaxWidth: 720,
  editorMaxWidth: 640,
} as const;

export const typography = {
  largeTitle: { fontSize: 32, fontWeight: '700', letterSpacing: -0.4 },
  title: { fontSize: 24, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 20, fontWeight: '700', letterSpacing: -0.2 },
  headline: { fontSize: 17, fontWeight: '600' },
  form: { fontSize: 17 },
  body: { fontSize: 16 },
  callout: { fontSize: 15 },
  caption: { fontSize: 13.5 },
  subtitle: { fontSize: 13 },
  badge: { fontSize: 11, fontWeight: '600', letterSpacing: 0.2 },
} as const satisfies Record<string, TextStyle>;
