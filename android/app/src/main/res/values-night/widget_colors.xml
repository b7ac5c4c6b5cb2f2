<resources>
    <color name="widget_text">#FFFFFF</color>
    <color name="widget_secondary_text">#A1A1A6</color>
    <color name="widget_outline">#7C7C80</color>
    <color name="widget_love">#FF5C7A</color>
    <color name="widget_star_tint">#2EFFB224</color>
</resources>
