<resources>
    <string name="app_name">ChildTravelTime</string>
</resources>
