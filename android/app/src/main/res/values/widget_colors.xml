<resources>
    <color name="widget_text">#111111</color>
    <color name="widget_secondary_text">#6B6B70</color>
    <color name="widget_outline">#8E8E93</color>
    <color name="widget_love">#D70F37</color>
    <color name="widget_star_tint">#2EF09000</color>
</resources>
