export { ReactionOverlay } from './reaction-overlay';
export { ReactionButton, ReactionPicker } from './reaction-picker';
export { reactionsModule } from './reactions-store';
