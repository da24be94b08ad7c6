<resources>
    <string name="app_name" translatable="false">Child Travel Time</string>
</resources>
