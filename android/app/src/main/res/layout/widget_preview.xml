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
            android:text="@string/widget_preview_name" />

        <TextView
            style="@style/WidgetText"
            android:text="@string/widget_preview_time"
            android:textColor="@color/text"
            android:textSize="28sp" />

        <TextView
            style="@style/WidgetText"
            android:text="@string/widget_preview_countdown"
            android:textColor="@color/text_accent" />
    </LinearLayout>

    <include layout="@layout/widget_illustration" />
</LinearLayout>
