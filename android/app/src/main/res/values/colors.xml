<resources>
    <color name="background">#FFFFFF</color>
    <color name="star">#F09000</color>
    <color name="launcher_background">#111111</color>
</resources>
