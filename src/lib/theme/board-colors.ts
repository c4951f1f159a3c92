import { colors } from './tokens';

/** The board's paper, and one pen per BoardColor with a contrast of at least 4.5:1 on it. */
export const boardColors = {
  paper: colors.board,
  grid: colors.boardDot,
  black: colors.boardInk,
  blue: '#2563EB',
  red: colors.live,
  green: '#047857',
  purple: colors.primary,
  orange: '#C2410C',
} as const;
