export { ChatButton } from './chat-button';
export { chatModule } from './chat-module';
export { ChatPanel } from './chat-panel';
