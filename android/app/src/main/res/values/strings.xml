<resources>
    <string name="app_name">CityDataExplorer</string>
</resources>
