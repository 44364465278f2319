<resources>
    <string name="app_name">संकल्प</string>
</resources>
