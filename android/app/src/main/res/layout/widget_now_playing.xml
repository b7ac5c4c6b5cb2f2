<?xml version="1.0" encoding="utf-8"?>
<!-- The widget picker shows the text and the rating in this file. WidgetViews.kt replaces them and adds labels. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:background="@drawable/widget_background"
    android:gravity="center_vertical"
    android:orientation="vertical"
    android:paddingStart="8dp"
    android:paddingTop="8dp"
    android:paddingEnd="8dp">

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:layout_marginBottom="8dp"
        android:baselineAligned="false"
        android:gravity="center_vertical"
        android:orientation="horizontal"
        android:paddingStart="8dp"
        android:paddingEnd="8dp">

        <FrameLayout
            android:layout_width="60dp"
            android:layout_height="60dp"
            android:background="@drawable/widget_artwork_placeholder">

            <ImageView
                android:id="@+id/widget_artwork"
                android:layout_width="match_parent"
                android:layout_height="match_parent"
                android:importantForAccessibility="no" />
        </FrameLayout>

        <LinearLayout
            android:layout_width="0dp"
            android:layout_height="wrap_content"
            android:layout_marginStart="12dp"
            android:layout_weight="1"
            android:orientation="vertical">

            <TextView
                android:id="@+id/widget_title"
                style="@style/WidgetTitle"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:ellipsize="end"
                android:maxLines="1"
                android:text="@string/widget_sample_title" />

            <TextView
                android:id="@+id/widget_artist"
                android:layout_width="wrap_content"
                android:layout_height="wrap_content"
                android:ellipsize="end"
                android:maxLines="1"
                android:text="@string/widget_sample_artist"
                android:textColor="@color/widget_secondary_text"
                android:textSize="13sp" />
        </LinearLayout>
    </LinearLayout>

    <LinearLayout
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:orientation="horizontal">

        <ImageButton
            android:id="@+id/widget_star_1"
            style="@style/WidgetButton"
            android:src="@drawable/widget_star_filled" />

        <ImageButton
            android:id="@+id/widget_star_2"
            style="@style/WidgetButton"
            android:src="@drawable/widget_star_filled" />

        <ImageButton
            android:id="@+id/widget_star_3"
            style="@style/WidgetButton"
            android:src="@drawable/widget_star_filled" />

        <ImageButton
            android:id="@+id/widget_star_4"
            style="@style/WidgetButton"
            android:src="@drawable/widget_star_filled" />

        <ImageButton
            android:id="@+id/widget_star_5"
            style="@style/WidgetButton"
            android:src="@drawable/widget_star" />

        <ImageButton
            android:id="@+id/widget_heart"
            style="@style/WidgetButton"
            android:layout_marginStart="16dp"
            android:src="@drawable/widget_heart_filled" />
    </LinearLayout>
</LinearLayout>
