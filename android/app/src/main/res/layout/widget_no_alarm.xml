<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <LinearLayout
        android:layout_width="0dp"
        android:layout_height="wrap_content"
        android:layout_weight="1"
        android:orientation="vertical">

        <TextView
            style="@style/WidgetText"
            android:maxLines="2"
            android:text="@string/widget_no_alarm"
            android:textColor="@color/text"
            android:textSize="18sp" />

        <TextView
            style="@style/WidgetText"
            android:layout_marginTop="4dp"
            android:text="@string/widget_no_alarm_hint" />
    </LinearLayout>

    <include layout="@layout/widget_illustration" />
</LinearLayout>
