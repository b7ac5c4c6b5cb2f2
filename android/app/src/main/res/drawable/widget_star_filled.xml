<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="36dp"
    android:height="36dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/star"
        android:pathData="@string/widget_star_path"
        android:strokeColor="@color/star"
        android:strokeLineJoin="round"
        android:strokeWidth="1.4" />
</vector>
