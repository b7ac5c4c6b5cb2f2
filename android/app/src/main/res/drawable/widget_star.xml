<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="36dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="@string/widget_star_path"
        android:strokeColor="@color/widget_outline"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
</vector>
