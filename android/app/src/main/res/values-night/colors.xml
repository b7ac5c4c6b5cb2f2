<resources>
    <color name="background">#111111</color>
    <color name="star">#FFB224</color>
</resources>
