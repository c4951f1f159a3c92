export { BoardCanvas } from './board-canvas';
export { BoardSurface } from './board-surface';
export { decodePath, getDrawing, getLineWidth, normalizePoints } from './drawing';
export type { BoardStroke, Drawing, DrawingStyle } from './drawing';
export { BOARD_SIZE, toBoardPoint, type Point } from './geometry';
export { createOutlinePath, getOutline } from './outline';
export { useBoardPainter, type BoardPainter, type TextBox } from './painter';
export { useBoardViewport, type BoardViewport } from './use-board-viewport';
