<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Puzzlark</string>

    <string name="channel_alert">Ringing alarms</string>
    <string name="channel_service">Alarm in progress</string>
    <string name="channel_fallback">Backup alarm sound</string>

    <string name="notification_ringing">Stop only pauses it for 30 seconds.</string>
    <string name="notification_muted">Quiet for now. It rings again until you solve it.</string>
    <string name="notification_locked">Unlock your phone to turn off the alarm.</string>
    <string name="action_stop">Stop</string>
    <string name="action_solve">Solve to turn off</string>

    <string name="widget_label">Next alarm</string>
    <string name="widget_description">A live countdown to your next alarm</string>
    <string name="widget_day_and_name">%1$s · %2$s</string>
    <string name="widget_countdown">Rings in %s</string>
    <string name="widget_no_alarm">No alarm set</string>
    <string name="widget_no_alarm_hint">Tap to set one</string>
    <string name="widget_preview_name">Mon · Wake up</string>
    <string name="widget_preview_time">6:45</string>
    <string name="widget_preview_countdown">Rings in 7:20:00</string>
</resources>
