<resources>
    <style name="WidgetTitle" parent="">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:textColor">@color/widget_text</item>
        <item name="android:textSize">16sp</item>
    </style>

    <style name="WidgetButton" parent="">
        <item name="android:layout_width">0dp</item>
        <item name="android:layout_height">48dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:background">@drawable/widget_button_background</item>
        <item name="android:scaleType">centerInside</item>
    </style>

    <style name="WidgetEmptyStar" parent="">
        <item name="android:layout_width">30dp</item>
        <item name="android:layout_height">24dp</item>
        <item name="android:importantForAccessibility">no</item>
        <item name="android:src">@drawable/widget_star</item>
    </style>
</resources>
