import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/lib/theme';

/** Ionicons has no eraser and no diagonal arrow, so the toolbar has its own matching set. */
const ICON_PATHS = {
  pen: 'M4 20l1-4.5L16.5 4a2.1 2.1 0 0 1 3 0l.5.5a2.1 2.1 0 0 1 0 3L8.5 19zM14.5 6L18 9.5',
  eraser:
    'M9 20l-4.9-4.9a1.5 1.5 0 0 1 0-2.2l8.8-8.8a1.5 1.5 0 0 1 2.2 0l5.3 5.3a1.5 1.5 0 0 1 0 2.2L12 20zM8.5 8.5l7.5 7.5M12 20h8',
  shape: 'M12 16H3l6.5-12 3.3 6M21 15.5a5.5 5.5 0 1 1-11 0 5.5 5.5 0 0 1 11 0z',
  text: 'M2 18L7 6l5 12M3.7 14h6.6M21.5 10.5V18M21.5 14.3a3.5 3.7 0 1 1-7 0 3.5 3.7 0 0 1 7 0z',
  line: 'M5 19L19 5',
  arrow: 'M5 19L19 5M10 5h9v9',
  rectangle: 'M4 6h16v12H4z',
  ellipse: 'M21 12a9 7 0 1 1-18 0 9 7 0 0 1 18 0z',
  clear: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
} as const;

export function BoardIcon({ name }: { name: keyof typeof ICON_PATHS }): ReactElement {
  return (
    <Svg width={22} height={22} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={colors.white}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
