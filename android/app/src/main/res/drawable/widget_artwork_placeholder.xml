<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="60dp"
    android:height="60dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <path android:fillColor="@color/widget_star_tint" android:pathData="@string/widget_artwork_path" />
    <path android:fillColor="@color/star" android:pathData="@string/widget_note_path" />
</vector>
