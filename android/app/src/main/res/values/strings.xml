<resources>
    <string name="app_name">Trellis</string>
</resources>
