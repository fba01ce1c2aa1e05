export interface Bot<State, Action> {
  getAction(state: State): Action;
}

/** Its action is null when it gives no input. */
export interface RealTimeBot<State, Action> extends Bot<State, Action | null> {
  /** The time between two calls of `getAction`. */
  intervalMs: number;
}
