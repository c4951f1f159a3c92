import { useEffect, useLayoutEffect, useRef } from 'react';

import type { Schema } from '@/lib/api/api-error';

type ServerEvents = Required<Schema<'ServerEvents'>>;

export type ServerEventName = keyof ServerEvents;
export type ServerEventPayload<Name extends ServerEventName> = ServerEvents[Name];

// Subscriptions are held here rather than on the socket, which is replaced when the session changes.
const handlersByName = new Map<string, Set<(payload: never) => void>>();

export function dispatchServerEvent(name: string, payload: unknown): void {
  for (const handler of [...(handlersByName.get(name) ?? [])]) handler(payload as never);
}

/** Calls `handler` for each event named `name`, and returns the unsubscribe function. */
export function subscribeToServerEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayload<Name>) => void,
): () => void {
  const handlers = handlersByName.get(name) ?? new Set();
  handlersByName.set(name, handlers.add(handler));
  return () => void handlers.delete(handler);
}

/** Subscribes while the component is mounted. `handler` may change on every render. */
export function useServerEvent<Name extends ServerEventName>(
  name: Name,
  handler: (payload: ServerEventPayload<Name>) => void,
): void {
  const handlerRef = useRef(handler);
  useLayoutEffect(() => {
    handlerRef.current = handler;
  });
  useEffect(() => subscribeToServerEvent(name, (payload) => handlerRef.current(payload)), [name]);
}
