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
            android:id="@+id/widget_name"
            style="@style/WidgetText" />

        <LinearLayout
            android:layout_width="wrap_content"
            android:layout_height="wrap_content"
            android:orientation="horizontal">

            <TextView
                android:id="@+id/widget_time"
                style="@style/WidgetText"
                android:textColor="@color/text"
                android:textSize="28sp" />

            <TextView
                android:id="@+id/widget_period"
                style="@style/WidgetText"
                android:layout_marginStart="4dp"
                android:textColor="@color/text" />
        </LinearLayout>

        <Chronometer
            android:id="@+id/widget_countdown"
            style="@style/WidgetText"
            android:textColor="@color/text_accent" />
    </LinearLayout>

    <include layout="@layout/widget_illustration" />
</LinearLayout>
