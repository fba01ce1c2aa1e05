export type CommandErrorCode =
  | "alarmLimit"
  | "alarmRinging"
  | "invalidDraft"
  | "optionLocked"
  | "permissionDenied"
  | "scheduleFailed"
  | "storageFailed";

/** An expected failure of a command. The screen shows the text for its `code`. */
export class CommandError extends Error {
  override name = "CommandError";
  readonly code: CommandErrorCode;

  constructor(code: CommandErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
