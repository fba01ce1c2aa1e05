import { useEffect, useReducer } from "react";

import { MINUTE_MS } from "../../src/core/time/durations";
import { BILLING_MODES, type BillingMode } from "../fakes/FakeBilling";
import { PanelCheckbox } from "./PanelCheckbox";
import type { PreviewPhone } from "./PreviewPhone";

const TICK_INTERVAL_MS = 200;

interface DevicePanelProps {
  phone: PreviewPhone;
}

/** Shows and changes the fake phone, and runs its system tick. */
export function DevicePanel({ phone }: DevicePanelProps) {
  const { billing, scheduler, settings, systemAlarms } = phone;
  const [, forceRender] = useReducer((count: number) => count + 1, 0);
  const nowMs = phone.clock.getNowMs();
  const nextFireAtMs = scheduler.getNextFireAtMs();
  const widgetSnapshot = scheduler.getWidgetSnapshot();

  useEffect(() => {
    const timer = setInterval(() => {
      phone.runSystemTick();
      forceRender();
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [phone]);

  /** Applies `change` and tells the app, as returning from the system's settings would. */
  function changePhone(change: () => unknown) {
    change();
    phone.runSystemTick();
    scheduler.notifyListeners();
    forceRender();
  }

  return (
    <>
      <fieldset>
        <legend>Phone</legend>
        <time>{new Date(nowMs).toLocaleString()}</time>
        <label>
          Alarm sound
          <output role="status" aria-label="Alarm sound">
            {scheduler.isAudible() ? "playing" : "silent"}
          </output>
        </label>
        <button
          disabled={nextFireAtMs === null}
          onClick={() =>
            changePhone(() =>
              phone.advanceClockTo(scheduler.getNextFireAtMs() ?? nowMs),
            )
          }
        >
          Advance to next alarm
        </button>
        <button
          onClick={() =>
            changePhone(() =>
              phone.advanceClockTo(phone.clock.getNowMs() + 5 * MINUTE_MS),
            )
          }
        >
          Advance 5 minutes
        </button>
        <button onClick={() => phone.accelerometer.emitShake()}>
          Shake the phone
        </button>
      </fieldset>
      <fieldset>
        <legend>System</legend>
        <PanelCheckbox
          label="Deny alarm permission"
          isChecked={scheduler.state.permissionStatus === "denied"}
          onChange={(isDenied) =>
            changePhone(
              () =>
                (scheduler.state.permissionStatus = isDenied
                  ? "denied"
                  : "granted"),
            )
          }
        />
        <PanelCheckbox
          label="Low alarm volume"
          isChecked={systemAlarms.failingConditions.has("alarmVolume")}
          onChange={(isLow) =>
            changePhone(() =>
              systemAlarms.failingConditions[isLow ? "add" : "delete"](
                "alarmVolume",
              ),
            )
          }
        />
        <PanelCheckbox
          label="24-hour clock"
          isChecked={settings.uses24HourClock}
          onChange={(isChecked) =>
            changePhone(() => (settings.uses24HourClock = isChecked))
          }
        />
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        <label>
          Store mode
          <select
            value={billing.state.mode}
            onChange={({ target }) =>
              changePhone(() => billing.setMode(target.value as BillingMode))
            }
          >
            {BILLING_MODES.map((mode) => (
              <option key={mode}>{mode}</option>
            ))}
          </select>
        </label>
        <PanelCheckbox
          label="Pro owned"
          isChecked={billing.state.isOwned}
          onChange={(isOwned) => changePhone(() => billing.setOwned(isOwned))}
        />
      </fieldset>
      <fieldset>
        <legend>Widget</legend>
        <pre>
          {widgetSnapshot.nextFireAt === null
            ? "No alarm set"
            : JSON.stringify(widgetSnapshot, null, 1)}
        </pre>
      </fieldset>
    </>
  );
}
