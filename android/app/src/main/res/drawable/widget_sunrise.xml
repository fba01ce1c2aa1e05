<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group android:translateY="-5">
        <path
            android:fillColor="@color/sun"
            android:pathData="M20,10h8a7,7 0 0 1 7,7v8a7,7 0 0 1 -7,7h-8a7,7 0 0 1 -7,-7v-8a7,7 0 0 1 7,-7z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M3.5,24.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M39.5,24.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M3.5,36.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M15.5,36.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M27.5,36.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
        <path
            android:fillColor="@color/hill"
            android:pathData="M39.5,36.5h5a3,3 0 0 1 3,3v5a3,3 0 0 1 -3,3h-5a3,3 0 0 1 -3,-3v-5a3,3 0 0 1 3,-3z" />
    </group>
</vector>
