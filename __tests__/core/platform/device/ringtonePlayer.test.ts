import { Platform } from "react-native";

import { createRingtonePlayer } from "../../../../src/core/platform/device/ringtonePlayer";
import { FakeSound } from "../../../../test/fakes/FakeSound";

jest.mock(
  "react-native-sound",
  () => require("../../../../test/fakes/FakeSound").FakeSound,
);

function startAndLoadTone(player, ringtoneFile = "tone_lark.wav") {
  const result = player.startTone(ringtoneFile);
  FakeSound.instances.at(-1).finishLoad();
  return result;
}

function listSoundStates() {
  return FakeSound.instances.map(({ state }) => state);
}

afterEach(() => {
  FakeSound.reset();
  jest.restoreAllMocks();
});

describe("createRingtonePlayer", () => {
  it("loops the tone once it has loaded", async () => {
    await startAndLoadTone(createRingtonePlayer(), "tone_dew.wav");

    expect(FakeSound.instances).toMatchObject([
      { fileName: "tone_dew.wav", state: "playing", loopCount: -1 },
    ]);
  });

  it.each([
    ["android", { category: "Alarm", mixWithOthers: true }],
    ["ios", { category: "Playback", mixWithOthers: false }],
  ])("on %s sets %j before the load", async (platform, expectedSession) => {
    jest.replaceProperty(Platform, "OS", platform);

    await startAndLoadTone(createRingtonePlayer());

    expect(FakeSound.instances[0].session).toEqual(expectedSession);
  });

  it("releases the sound on stop", async () => {
    const player = createRingtonePlayer();
    await startAndLoadTone(player);

    player.stopTone();

    expect(listSoundStates()).toEqual(["released"]);
  });

  it("releases the previous sound on a restart", async () => {
    const player = createRingtonePlayer();
    await startAndLoadTone(player);

    await startAndLoadTone(player);

    expect(listSoundStates()).toEqual(["released", "playing"]);
  });

  it("releases a sound that is stopped during its load", async () => {
    const player = createRingtonePlayer();
    const result = player.startTone("tone_lark.wav");

    player.stopTone();
    FakeSound.instances[0].finishLoad();
    await result;

    expect(listSoundStates()).toEqual(["released"]);
  });

  it("keeps the latest tone when an earlier load finishes after it", async () => {
    const player = createRingtonePlayer();
    const earlierResult = player.startTone("tone_dew.wav");
    await startAndLoadTone(player);

    FakeSound.instances[0].finishLoad();
    await earlierResult;

    expect(listSoundStates()).toEqual(["released", "playing"]);
  });

  it("rejects when the load fails", async () => {
    await expect(
      startAndLoadTone(createRingtonePlayer(), "missing.wav"),
    ).rejects.toThrow('Failed to load ringtoneFile "missing.wav"');
  });

  it("does not stop another player's tone", async () => {
    await startAndLoadTone(createRingtonePlayer());

    createRingtonePlayer().stopTone();

    expect(listSoundStates()).toEqual(["playing"]);
  });
});
