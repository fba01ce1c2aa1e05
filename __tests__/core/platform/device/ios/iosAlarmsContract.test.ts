import { describeRingContract } from "../../../../../test/contracts/describeRingContract";
import { describeScheduleContract } from "../../../../../test/contracts/describeScheduleContract";
import { createIosAlarmDevice } from "../../../../../test/ios/createIosAlarmDevice";

describe("iOS alarm adapter", () => {
  const reportError = jest.fn();
  const createDevice = (options) =>
    createIosAlarmDevice({ ...options, reportError });

  beforeEach(() => reportError.mockClear());
  afterEach(() => expect(reportError).not.toHaveBeenCalled());

  describeScheduleContract(createDevice);
  describeRingContract(createDevice);
});
