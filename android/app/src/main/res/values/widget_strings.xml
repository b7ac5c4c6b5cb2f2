<resources>
    <string name="widget_name">Rate This Song</string>
    <string name="widget_description">Give the current song stars or a heart without opening Starling.</string>
    <string name="widget_empty">Open the app to play</string>
    <string name="widget_unknown_artist">Unknown artist</string>
    <string name="widget_save_failed">Couldn\'t save this rating. Free up space and try again.</string>
    <string name="widget_set_love">Love %1$s</string>
    <string name="widget_clear_love">Remove the heart from %1$s</string>
    <plurals name="widget_set_stars">
        <item quantity="one">Rate %1$d star</item>
        <item quantity="other">Rate %1$d stars</item>
    </plurals>
    <plurals name="widget_clear_stars">
        <item quantity="one">Rated %1$d star. Clear the stars</item>
        <item quantity="other">Rated %1$d stars. Clear the stars</item>
    </plurals>
    <string name="widget_sample_title" translatable="false">Afterglow Avenue</string>
    <string name="widget_sample_artist" translatable="false">Harbor Lights</string>
</resources>
