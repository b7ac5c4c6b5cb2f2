<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="28dp"
    android:height="28dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="@string/widget_heart_path"
        android:strokeColor="@color/widget_outline"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
</vector>
