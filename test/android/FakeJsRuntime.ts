import type { Event } from "@notifee/react-native";

import { FakeRingtonePlayer } from "../fakes/FakeRingtonePlayer";

/** One JavaScript runtime's side of the bridge. After `isAlive` turns false, nothing crosses it. */
export class FakeJsRuntime {
  isAlive = true;
  readonly stateListeners = new Set<() => unknown>();
  readonly foregroundListeners = new Set<() => unknown>();
  readonly notifeeForegroundListeners = new Set<(event: Event) => unknown>();
  readonly notifeeBackgroundListeners = new Set<(event: Event) => unknown>();
  readonly fallbackPlayer = new FakeRingtonePlayer();

  constructor(
    private readonly beforeNativeCall?: (methodName: string) => void,
  ) {}

  callNative<Result>(
    methodName: string,
    runMethod: () => Result | Promise<Result>,
  ): Promise<Result> {
    return new Promise((resolve) => {
      if (this.isAlive) {
        this.beforeNativeCall?.(methodName);
      }
      if (this.isAlive) {
        resolve(runMethod());
      }
    });
  }

  /** An event is asynchronous, as on a phone. */
  emitEvent<Payload>(
    listeners: Set<(payload: Payload) => unknown>,
    payload?: Payload,
  ): void {
    void Promise.resolve().then(() => {
      listeners.forEach((listener) => this.isAlive && listener(payload!));
    });
  }
}

export function addListener<Listener>(
  listeners: Set<Listener>,
  listener: Listener,
): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
