import { createAsyncStorage } from "@react-native-async-storage/async-storage";

import { createDeviceStorage } from "../../../../src/core/platform/device/deviceStorage";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest"),
);

describe("createDeviceStorage", () => {
  it("reads the database that installed versions wrote", async () => {
    await createAsyncStorage("puzzlark").setMany({ settings: "{}" });

    expect(await createDeviceStorage().getMany(["settings"])).toEqual({
      settings: "{}",
    });
  });

  it("keeps entries for the next launch", async () => {
    await createDeviceStorage().setMany({ alarms: "[]" });

    expect(await createDeviceStorage().getMany(["alarms"])).toEqual({
      alarms: "[]",
    });
  });
});
