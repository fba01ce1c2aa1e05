import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";

import appManifest from "../../../../../app.json";
import { createHttpCrashReporter } from "../../../../../src/core/platform/device/crashReports/httpCrashReporter";
import { createTestPhone } from "../../../../../test/createTestPhone";
import { FakeStorage } from "../../../../../test/fakes/FakeStorage";
import { launchServices } from "../../../../../test/launchServices";

const DEVICE_INFO = {
  deviceModel: "Google Pixel 9",
  osVersion: "android 36",
  appVersion: "1.0.0 (1)",
};

let reports;
let dropsConnections;

const server = createServer(async (request, response) => {
  if (dropsConnections) {
    request.socket.destroy();
    return;
  }
  reports.push(await json(request));
  response.writeHead(204, { Connection: "close" }).end();
});

beforeAll(() => once(server.listen(0, "127.0.0.1"), "listening"));
afterAll(() => once(server.close(), "close"));
beforeEach(() => {
  reports = [];
  dropsConnections = false;
});

function getServerUrl(scheme: string) {
  return `${scheme}://127.0.0.1:${server.address().port}/reports`;
}

function createReporter(overrides = {}) {
  return createHttpCrashReporter({
    reportUrl: getServerUrl("https"),
    deviceInfo: DEVICE_INFO,
    storage: new FakeStorage(),
    random: Math.random,
    // The loopback server has no certificate.
    sendRequest: (_url, request) => fetch(getServerUrl("http"), request),
    ...overrides,
  });
}

async function reportErrors(errors: unknown[], overrides = {}) {
  const reporter = createReporter(overrides);
  reporter.setEnabled(true);
  errors.forEach((error) => reporter.record(error));
  await reporter.flushReports();
  return reporter;
}

describe("a report", () => {
  it("has only the install id, the device, the error type and the stack", async () => {
    await reportErrors([new RangeError("hour is 99")]);

    expect(reports).toEqual([
      {
        installId: expect.stringMatching(/^[\da-f-]{36}$/),
        ...DEVICE_INFO,
        errorType: "RangeError",
        stack: expect.stringContaining("httpCrashReporter.test.ts"),
      },
    ]);
  });

  it("is posted as JSON to reportUrl, without cookies", async () => {
    const sendRequest = jest.fn();

    await reportErrors([new Error()], { sendRequest });

    expect(sendRequest).toHaveBeenCalledWith(getServerUrl("https"), {
      method: "POST",
      credentials: "omit",
      headers: { "Content-Type": "application/json" },
      body: expect.any(String),
    });
  });

  it.each([
    ["a message", new Error('Cannot schedule "Dentist"')],
    [
      "a message line with the format of a frame",
      new Error("Cannot schedule\n    at Dentist (room:1:2)"),
    ],
    [
      "a message that was replaced",
      Object.assign(new Error("Replaced"), {
        stack: "Error: First\nDentist\n    at save (index.bundle:1:2)",
      }),
    ],
    ["a cause", new Error("Failed", { cause: new Error("Dentist") })],
    ["a thrown string", "Dentist"],
    [
      "a thrown object",
      { name: "Dentist", stack: "    at Dentist (room:1:2)" },
    ],
  ])("omits an alarm name in %s", async (_title, error) => {
    await reportErrors([error]);

    expect(reports).toHaveLength(1);
    expect(JSON.stringify(reports)).not.toContain("Dentist");
  });

  it("keeps the first 30 frames of a Hermes stack", async () => {
    const frames = Array.from(
      { length: 40 },
      (_, index) => `    at save (address at index.android.bundle:1:${index})`,
    );
    const stack = ["Error: Failed", ...frames].join("\n");

    await reportErrors([Object.assign(new Error("Failed"), { stack })]);

    expect(reports[0].stack).toBe(frames.slice(0, 30).join("\n"));
  });

  it("has the same install id after a restart", async () => {
    const storage = new FakeStorage();

    await reportErrors([new Error()], { storage });
    await reportErrors([new Error()], { storage });

    expect(reports[1].installId).toBe(reports[0].installId);
  });

  it("is sent although the install id cannot be stored", async () => {
    const storage = Object.assign(new FakeStorage(), { failsWrites: true });

    await reportErrors([new Error()], { storage });

    expect(reports).toHaveLength(1);
  });

  it("is not retried after a network failure", async () => {
    dropsConnections = true;
    const reporter = await reportErrors([new TypeError()]);
    dropsConnections = false;

    reporter.record(new RangeError());
    await reporter.flushReports();

    expect(reports).toMatchObject([{ errorType: "RangeError" }]);
  });
});

describe("one launch", () => {
  it("sends a repeated error once", async () => {
    await reportErrors(Array(3).fill(new Error()));

    expect(reports).toHaveLength(1);
  });

  it("sends at most 10 reports", async () => {
    const errors = Array.from({ length: 15 }, (_, index) =>
      Object.assign(new Error(), { name: `Error${index}` }),
    );

    await reportErrors(errors);

    expect(reports).toHaveLength(10);
  });
});

describe("the address", () => {
  it("disables reports when it is empty", async () => {
    await reportErrors([new Error()], { reportUrl: "" });

    expect(reports).toEqual([]);
  });

  it("disables reports when it is not HTTPS", async () => {
    await reportErrors([new Error()], { reportUrl: getServerUrl("http") });

    expect(reports).toEqual([]);
  });

  it("is empty or HTTPS in app.json", () => {
    expect(appManifest.crashReportUrl).toMatch(/^$|^https:\/\//);
  });
});

describe("the setting", () => {
  it("cancels an unsent report when it turns off", async () => {
    const reporter = await reportErrors([]);

    reporter.record(new Error());
    reporter.setEnabled(false);
    await reporter.flushReports();

    expect(reports).toEqual([]);
  });

  it("sends no earlier error when it turns on again", async () => {
    const reporter = createReporter();
    reporter.record(new TypeError());
    reporter.setEnabled(false);
    reporter.record(new RangeError());

    reporter.setEnabled(true);
    await reporter.flushReports();

    expect(reports).toEqual([]);
  });
});

describe("an error before the settings load", () => {
  async function countRequestsAtLaunch(phone) {
    const sendRequest = jest.fn();
    const crashReporter = createReporter({ sendRequest });
    crashReporter.record(new Error());
    await launchServices({ ...phone, crashReporter });
    return sendRequest.mock.calls.length;
  }

  it("is sent on a fresh install", async () => {
    expect(await countRequestsAtLaunch(createTestPhone())).toBe(1);
  });

  it("is not sent if the stored setting is off", async () => {
    const phone = createTestPhone({ settings: { crashReportsEnabled: false } });

    expect(await countRequestsAtLaunch(phone)).toBe(0);
  });

  it("is not sent if storage cannot be read", async () => {
    const phone = createTestPhone();
    phone.storage.failsReads = true;

    expect(await countRequestsAtLaunch(phone)).toBe(0);
  });

  it("is not sent if the stored settings are invalid", async () => {
    const phone = createTestPhone();
    phone.storage.writeField("settings", "invalid");

    expect(await countRequestsAtLaunch(phone)).toBe(0);
  });
});
