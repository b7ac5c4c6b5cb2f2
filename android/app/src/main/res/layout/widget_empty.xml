<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center"
    android:orientation="vertical"
    android:padding="16dp">

    <LinearLayout
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <ImageView style="@style/WidgetEmptyStar" />
        <ImageView style="@style/WidgetEmptyStar" />
        <ImageView style="@style/WidgetEmptyStar" />
        <ImageView style="@style/WidgetEmptyStar" />
        <ImageView style="@style/WidgetEmptyStar" />
    </LinearLayout>

    <TextView
        style="@style/WidgetTitle"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="10dp"
        android:gravity="center"
        android:text="@string/widget_empty" />
</LinearLayout>
