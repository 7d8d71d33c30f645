<resources>
    <string name="app_name">City Data Explorer</string>
</resources>
