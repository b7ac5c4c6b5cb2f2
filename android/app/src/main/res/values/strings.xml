<resources>
    <string name="app_name">Starling</string>
</resources>
