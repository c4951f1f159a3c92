export * from './connection';
export {
  type ServerEventName,
  type ServerEventPayload,
  subscribeToServerEvent,
  useServerEvent,
} from './server-events';
