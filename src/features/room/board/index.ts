export { BoardShortcut, BoardTool } from './board-buttons';
export { boardModule } from './board-module';
export { BoardStage } from './board-stage';
