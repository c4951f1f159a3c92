export { HandBadge } from './hand-badge';
export { HandButton } from './hand-button';
export { handsModule } from './hands-store';
export { RaisedHands } from './raised-hands';
