import { createFakeAlarmDevice } from "../../test/contracts/createFakeAlarmDevice";
import { describeRingContract } from "../../test/contracts/describeRingContract";
import { describeScheduleContract } from "../../test/contracts/describeScheduleContract";

describeScheduleContract(createFakeAlarmDevice);
describeRingContract(createFakeAlarmDevice);
