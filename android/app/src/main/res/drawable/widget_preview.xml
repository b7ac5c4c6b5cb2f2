<?xml version="1.0" encoding="utf-8"?>
<!-- The image in the widget picker before Android 12, which cannot preview a layout. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="300dp"
    android:height="144dp"
    android:viewportWidth="300"
    android:viewportHeight="144">
    <path
        android:fillColor="@color/background"
        android:pathData="M22,0 H278 A22,22 0 0 1 300,22 V122 A22,22 0 0 1 278,144 H22 A22,22 0 0 1 0,122 V22 A22,22 0 0 1 22,0 Z" />
    <group android:translateX="16" android:translateY="16">
        <path android:fillColor="@color/widget_star_tint" android:pathData="@string/widget_artwork_path" />
        <path android:fillColor="@color/star" android:pathData="@string/widget_note_path" />
    </group>
    <path android:fillColor="@color/widget_text" android:pathData="M93,32 H203 A5,5 0 0 1 203,42 H93 A5,5 0 0 1 93,32 Z" />
    <path android:fillColor="@color/widget_outline" android:pathData="M92,52 H162 A4,4 0 0 1 162,60 H92 A4,4 0 0 1 92,52 Z" />
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="14" android:translateY="92">
        <path android:fillColor="@color/star" android:pathData="@string/widget_star_path" />
    </group>
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="58" android:translateY="92">
        <path android:fillColor="@color/star" android:pathData="@string/widget_star_path" />
    </group>
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="102" android:translateY="92">
        <path android:fillColor="@color/star" android:pathData="@string/widget_star_path" />
    </group>
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="146" android:translateY="92">
        <path android:fillColor="@color/star" android:pathData="@string/widget_star_path" />
    </group>
    <group android:scaleX="1.5" android:scaleY="1.5" android:translateX="190" android:translateY="92">
        <path android:fillColor="@color/widget_star_tint" android:pathData="@string/widget_star_path" />
    </group>
    <group android:scaleX="1.2" android:scaleY="1.2" android:translateX="255" android:translateY="97">
        <path android:fillColor="@color/widget_love" android:pathData="@string/widget_heart_path" />
    </group>
</vector>
