import { RINGTONES } from "../../src/core/ringtones";

/** A fake of react-native-sound's class. As in the library, calls on a sound that is not loaded have no effect. */
export class FakeSound {
  static MAIN_BUNDLE = "";
  static instances: FakeSound[] = [];
  private static session = null;

  static reset() {
    FakeSound.instances = [];
    FakeSound.session = null;
  }

  static setCategory(category: string, mixWithOthers = false) {
    FakeSound.session = { category, mixWithOthers };
  }

  /** The category in effect when the load started. */
  readonly session = FakeSound.session;
  state: "loading" | "failed" | "loaded" | "playing" | "released" = "loading";
  loopCount = 0;

  constructor(
    readonly fileName: string,
    _basePath: string,
    private readonly onLoad: (error: unknown) => void,
  ) {
    FakeSound.instances.push(this);
  }

  finishLoad() {
    const isBundled = RINGTONES.some(({ file }) => file === this.fileName);
    this.state = isBundled ? "loaded" : "failed";
    this.onLoad(isBundled ? null : { code: -1, message: "resource not found" });
  }

  isLoaded() {
    return this.state === "loaded" || this.state === "playing";
  }

  setNumberOfLoops(loopCount: number) {
    if (this.isLoaded()) {
      this.loopCount = loopCount;
    }
  }

  play() {
    if (this.isLoaded()) {
      this.state = "playing";
    }
  }

  release() {
    if (this.isLoaded()) {
      this.state = "released";
    }
  }
}
